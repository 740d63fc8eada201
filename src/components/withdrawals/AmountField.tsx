import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useOverview } from "@/lib/cache/useOverview";
import { useMoney } from "@/lib/money/useMoney";
import { colors, typeStyles } from "@/theme";

import { Chip } from "../ui/Chip";
import { FieldFrame } from "../ui/FieldFrame";
import { useFigureSize } from "../ui/Figure";
import { Tap } from "../ui/Tap";
import { TextBox } from "../ui/TextBox";
import { Txt } from "../ui/Txt";

/** The page's margins, the box's padding and the Max button. */
const ROOM_AROUND = 128;

type Props = {
  typed: string;
  error: string | undefined;
  onChange: (typed: string) => void;
  onMax: () => void;
};

/** Keeps the text exactly as typed. Reading it is `parseAmount`'s job. */
export function AmountField({ typed, error, onChange, onMax }: Props): ReactNode {
  const { wallet, club } = useOverview();
  const money = useMoney();
  const symbol = (money.prefix + money.suffix).trim();
  const fontSize = useFigureSize(symbol.length + Math.max(typed.length, 6), ROOM_AROUND);
  return (
    <FieldFrame
      label="Amount"
      error={error}
      hint={`Available ${money.format(wallet.available_minor)} · minimum ${money.format(club.minimum_minor)}`}
    >
      <TextBox
        label="Amount"
        inputMode="decimal"
        placeholder={money.plain(0)}
        maxLength={40}
        allowFontScaling={false}
        value={typed}
        onChangeText={onChange}
        wrong={error !== undefined}
        style={[styles.input, { fontSize }]}
        before={
          <Txt kind="figure" color="brand" allowFontScaling={false} style={{ fontSize }}>
            {symbol}
          </Txt>
        }
        after={
          <Tap onPress={onMax}>
            <Chip label="Max" />
          </Tap>
        }
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...typeStyles.figure, minHeight: 60, color: colors.brand },
});
