import { curveBasis, line } from "d3-shape";
import type { Dispatch, ReactNode, Ref, SetStateAction } from "react";
import { StyleSheet, View, type ViewInstance } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Svg, { Path } from "react-native-svg";

import type { Stroke } from "@/lib/verification/signature";
import { colors, radius } from "@/theme";

const smooth = line().curve(curveBasis);

type Props = {
  /** The white sheet, which is what gets saved. */
  ref: Ref<ViewInstance>;
  strokes: Stroke[];
  onChange: Dispatch<SetStateAction<Stroke[]>>;
};

export function SignaturePad({ ref, strokes, onChange }: Props): ReactNode {
  const drawing = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ x, y }) => onChange((old) => [...old, [[x, y]]]),
    onUpdate: ({ x, y }) =>
      onChange((old) => {
        const stroke = old.at(-1) ?? [];
        const [lastX, lastY] = stroke.at(-1) ?? [];
        return lastX === x && lastY === y ? old : [...old.slice(0, -1), [...stroke, [x, y]]];
      }),
  });
  return (
    <GestureDetector gesture={drawing}>
      <View accessible role="img" aria-label="Signature pad" style={styles.frame}>
        <View ref={ref} collapsable={false} style={styles.sheet}>
          <Svg width="100%" height="100%">
            {strokes.map((stroke, index) => (
              <Path
                key={index}
                d={smooth(stroke) ?? ""}
                fill="none"
                stroke={colors.text}
                strokeWidth={3}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            ))}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
  },
  sheet: { height: 240, backgroundColor: colors.paper },
});
