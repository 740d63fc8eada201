import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, sizes, space } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { layout } from "./layout";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

type Props = {
  icon: IconName;
  title: string;
  detail?: string;
  /** Cuts a long title short, where a tap shows all of it. */
  titleLines?: number;
  /** At the row's end. It drops under the text when large type leaves no room. */
  end?: ReactNode;
  /** More lines under the title. */
  children?: ReactNode;
  highlighted?: boolean;
  onPress?: () => void;
  testID?: string;
};

export function Row({
  icon,
  title,
  detail,
  titleLines,
  end,
  children,
  highlighted,
  onPress,
  testID,
}: Props): ReactNode {
  const style = [styles.row, highlighted && styles.highlighted];
  const content = (
    <>
      <View style={[styles.circle, highlighted && styles.raised]}>
        <Icon name={icon} size={20} />
      </View>
      <View style={[layout.fill, layout.wrapped]}>
        <View style={styles.words}>
          <Txt kind="strong" numberOfLines={titleLines}>
            {title}
          </Txt>
          {children}
          {detail ? (
            <Txt kind="small" color="muted">
              {detail}
            </Txt>
          ) : null}
        </View>
        {end ? <View style={styles.end}>{end}</View> : null}
      </View>
      {end === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      ) : null}
    </>
  );
  return onPress ? (
    <Tap onPress={onPress} style={style} testID={testID}>
      {content}
    </Tap>
  ) : (
    <View style={style} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.grey,
  },
  highlighted: { backgroundColor: colors.grey, borderBottomColor: colors.line },
  circle: {
    width: sizes.circle,
    height: sizes.circle,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.grey,
  },
  raised: { backgroundColor: colors.paper },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: space.hair },
  end: { marginLeft: "auto", maxWidth: "100%", alignItems: "flex-end", gap: space.hair },
});
