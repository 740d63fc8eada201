import type { ReactNode } from "react";
import { View } from "react-native";

import { useBlocker } from "@/lib/actions/useBlocker";
import { shortDateTime } from "@/lib/time/format";
import type { DeviceSession } from "@/types/account";

import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { layout } from "../ui/layout";
import { Row } from "../ui/Row";
import { Txt } from "../ui/Txt";

const PLATFORMS: Partial<Record<string, string>> = { ios: "iOS", android: "Android", web: "Web" };

export function SessionRow({
  session,
  onEnd,
}: {
  session: DeviceSession;
  onEnd: () => void;
}): ReactNode {
  const blocked = useBlocker() !== null;
  return (
    <Row
      testID="session row"
      icon={session.platform === "web" ? "desktop-outline" : "phone-portrait-outline"}
      title={session.device_name}
      detail={`Last active ${shortDateTime(session.last_active_at)}`}
      end={<Button label="End" look="outlined" disabled={blocked} onPress={onEnd} />}
    >
      {session.current && (
        <View style={layout.wrapped}>
          <Chip label="This device" tone="good" />
        </View>
      )}
      <Txt kind="small" color="muted">
        {PLATFORMS[session.platform ?? ""] ?? "Unknown platform"} ·{" "}
        {session.ip_city ?? "Location unavailable"}
      </Txt>
    </Row>
  );
}
