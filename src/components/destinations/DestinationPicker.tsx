import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { describeKey } from "@/lib/destinations/keys";
import { useDestinationForm } from "@/lib/destinations/useDestinationForm";
import { space } from "@/theme";
import type { Destination } from "@/types/withdrawal";

import { Button } from "../ui/Button";
import { FieldFrame, fieldStyles } from "../ui/FieldFrame";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Sheet } from "../ui/Sheet";
import { Tap } from "../ui/Tap";
import { Txt } from "../ui/Txt";
import { DestinationFields } from "./DestinationFields";
import { DestinationRow } from "./DestinationRow";

type Props = { chosen: Destination | undefined; onChoose: (id: string) => void };

export function DestinationPicker({ chosen, onChoose }: Props): ReactNode {
  const { destinations } = useOverview().holder;
  const [sheet, setSheet] = useState<"Choose a destination" | "Add a destination" | null>(null);
  const first = destinations.length > 0 ? "Choose a destination" : "Add a destination";

  function choose(id: string): void {
    onChoose(id);
    setSheet(null);
  }
  const form = useDestinationForm(choose);

  return (
    <FieldFrame label="Payout destination">
      <Tap
        accessibilityHint="Payout destination"
        onPress={() => setSheet(first)}
        style={[fieldStyles.box, styles.box]}
      >
        <View style={layout.fill}>
          <Txt kind="strong" color={chosen ? "text" : "brand"}>
            {chosen?.holder_name ?? first}
          </Txt>
          {chosen && (
            <Txt kind="small" color="muted">
              {describeKey(chosen)}
            </Txt>
          )}
        </View>
        <Icon name={destinations.length > 0 ? "chevron-down" : "add"} />
      </Tap>
      {sheet && (
        <Sheet title={sheet} onClose={() => setSheet(null)}>
          {sheet === "Add a destination" ? (
            <DestinationFields form={form} />
          ) : (
            <>
              <View style={layout.bleed}>
                {destinations.map((each) => (
                  <DestinationRow
                    key={each.id}
                    destination={each}
                    end={each.id === chosen?.id && <Icon name="checkmark" />}
                    onPress={() => choose(each.id)}
                  />
                ))}
              </View>
              <Button
                label="Add a destination"
                look="outlined"
                icon="add"
                onPress={() => setSheet("Add a destination")}
              />
            </>
          )}
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ box: { paddingVertical: space.sm } });
