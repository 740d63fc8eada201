import type { ReactNode } from "react";
import { Text } from "react-native";

import { colors, typeStyles } from "@/theme";

import { Txt } from "../ui/Txt";

export function Wordmark({ size = typeStyles.wordmark.fontSize }: { size?: number }): ReactNode {
  return (
    <Txt kind="wordmark" color="brand" allowFontScaling={false} style={{ fontSize: size }}>
      P<Text style={{ color: colors.idle }}>urser</Text>
    </Txt>
  );
}
