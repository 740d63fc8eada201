import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { type Filter, toggleType } from "@/lib/statement/filter";
import { TYPE_NAMES } from "@/lib/statement/words";
import { ALL_TIME, periodName, samePeriod } from "@/lib/time/period";

import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Segments } from "../ui/Segments";
import { Tap } from "../ui/Tap";

const DIRECTIONS = { all: "All", in: "In", out: "Out" };

/** The direction, and a removable chip for each other filter in force. */
export const FilterBar = memo(function FilterBar({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactNode {
  const chips = filter.types.map((type) => ({
    label: TYPE_NAMES[type],
    without: toggleType(filter, type),
  }));
  if (!samePeriod(filter.period, ALL_TIME)) {
    chips.unshift({ label: periodName(filter.period), without: { ...filter, period: ALL_TIME } });
  }
  return (
    <View style={layout.wrapped}>
      <Segments
        label="Direction"
        names={DIRECTIONS}
        value={filter.direction}
        onChange={(direction) => onChange({ ...filter, direction })}
      />
      {chips.map(({ label, without }) => (
        <Tap
          key={label}
          aria-label={`Remove filter ${label}`}
          onPress={() => onChange(without)}
          style={layout.shrink}
        >
          <Chip label={label} icon="close" />
        </Tap>
      ))}
    </View>
  );
});
