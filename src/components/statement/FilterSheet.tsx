import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { type Filter, NO_FILTER, toggleType } from "@/lib/statement/filter";
import { TYPE_NAMES } from "@/lib/statement/words";
import { ALL_TIME, type Period, presetPeriods, samePeriod } from "@/lib/time/period";
import { useToday } from "@/lib/time/useClock";
import { TRANSACTION_TYPES } from "@/types/ledger";

import { Button } from "../ui/Button";
import { ChoiceChip } from "../ui/Chip";
import { DateField } from "../ui/DateField";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { Txt } from "../ui/Txt";

type Props = { filter: Filter; onChange: (filter: Filter) => void; onClose: () => void };

export function FilterSheet({ filter, onChange, onClose }: Props): ReactNode {
  const [draft, setDraft] = useState(filter);
  const presets = { "All time": ALL_TIME, ...presetPeriods(useToday()) };
  const { from, to } = draft.period;
  const backwards = from !== null && to !== null && from > to;
  const setPeriod = (period: Period): void => setDraft({ ...draft, period });

  function apply(chosen: Filter): void {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet title="Filters" onClose={onClose}>
      <View>
        <Txt kind="strong">Type</Txt>
        <View style={layout.wrapped}>
          {TRANSACTION_TYPES.map((type) => (
            <ChoiceChip
              key={type}
              role="checkbox"
              label={TYPE_NAMES[type]}
              chosen={draft.types.includes(type)}
              onPress={() => setDraft(toggleType(draft, type))}
            />
          ))}
        </View>
      </View>
      <View>
        <Txt kind="strong">Period</Txt>
        <View role="radiogroup" aria-label="Period" style={layout.wrapped}>
          {Object.entries(presets).map(([name, period]) => (
            <ChoiceChip
              key={name}
              role="radio"
              label={name}
              chosen={samePeriod(period, draft.period)}
              onPress={() => setPeriod(period)}
            />
          ))}
        </View>
      </View>
      <DateField label="From" value={from} onChange={(day) => setPeriod({ from: day, to })} />
      <DateField
        label="To"
        value={to}
        error={backwards ? "To cannot be before From" : undefined}
        onChange={(day) => setPeriod({ from, to: day })}
      />
      <Button label="Show results" disabled={backwards} onPress={() => apply(draft)} />
      <Button label="Clear all" look="plain" onPress={() => apply(NO_FILTER)} />
    </Sheet>
  );
}
