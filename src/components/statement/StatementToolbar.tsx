import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_TEXT_LENGTH } from "@rules/limits";

import type { Filter } from "@/lib/statement/filter";
import { colors, space } from "@/theme";

import { fieldStyles } from "../ui/FieldFrame";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { layout } from "../ui/layout";
import { TextBox } from "../ui/TextBox";
import { ExportSheet } from "./ExportSheet";
import { FilterSheet } from "./FilterSheet";

export function StatementToolbar({
  filter,
  onChange,
}: {
  filter: Filter;
  onChange: (filter: Filter) => void;
}): ReactNode {
  const [sheet, setSheet] = useState<"filters" | "export" | null>(null);
  const setSearch = (search: string): void => onChange({ ...filter, search });
  const close = (): void => setSheet(null);
  return (
    <View style={[layout.inline, styles.toolbar]}>
      <View style={layout.fill}>
        <TextBox
          label="Search"
          placeholder="Search"
          enterKeyHint="search"
          maxLength={MAX_TEXT_LENGTH}
          value={filter.search}
          onChangeText={setSearch}
          before={<Icon name="search-outline" size={18} color={colors.muted} />}
          after={
            filter.search !== "" && (
              <View style={fieldStyles.corner}>
                <IconButton icon="close" label="Clear search" onPress={() => setSearch("")} />
              </View>
            )
          }
        />
      </View>
      <IconButton
        boxed
        icon="options-outline"
        label="Filters"
        onPress={() => setSheet("filters")}
      />
      <IconButton boxed icon="share-outline" label="Export" onPress={() => setSheet("export")} />
      {sheet === "filters" && <FilterSheet filter={filter} onChange={onChange} onClose={close} />}
      {sheet === "export" && <ExportSheet filter={filter} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
