import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { shortDateTime } from "@/lib/time/format";
import { colors, radius } from "@/theme";
import type { Notice } from "@/types/inbox";

import type { IconName } from "../ui/Icon";
import { Row } from "../ui/Row";
import { Txt } from "../ui/Txt";

const ICONS: Record<Notice["kind"], IconName> = {
  withdrawal_status: "arrow-up",
  verification: "shield-checkmark-outline",
  security: "lock-closed-outline",
  recognition: "ribbon-outline",
  general: "megaphone-outline",
};

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  return (
    <Row
      icon={notice.target_ref === "statement" ? "arrow-down" : ICONS[notice.kind]}
      title={notice.title}
      detail={shortDateTime(notice.created_at)}
      highlighted={!notice.read}
      end={!notice.read && <View role="img" aria-label="Unread" style={styles.dot} />}
      onPress={onPress}
    >
      <Txt>{notice.body}</Txt>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.brand },
});
