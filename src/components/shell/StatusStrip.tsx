import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { REFUSALS } from "@rules/refusals";

import { useAction } from "@/lib/actions/useAction";
import { useConnection } from "@/lib/backend/connection";
import { useOverview } from "@/lib/cache/useOverview";
import { useFlags } from "@/lib/storage/flags";
import { syncNow } from "@/lib/sync/syncNow";
import { useSyncStatus } from "@/lib/sync/syncStatus";
import { shortDateTime } from "@/lib/time/format";
import { space, type Tone, tones } from "@/theme";

import { Button } from "../ui/Button";
import { Icon, type IconName } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Txt } from "../ui/Txt";

type StripProps = { tone: Tone; icon: IconName; text: string; children?: ReactNode };

function Strip({ tone, icon, text, children }: StripProps): ReactNode {
  const { ink, ground, edge } = tones[tone];
  return (
    <View
      aria-live="polite"
      style={[layout.inline, styles.strip, { backgroundColor: ground, borderColor: edge }]}
    >
      <Icon name={icon} size={16} color={ink} />
      <Txt kind="label" maxFontSizeMultiplier={1.4} style={[styles.text, { color: ink }]}>
        {text}
      </Txt>
      {children}
    </View>
  );
}

/** Says on every screen when its figures may be old, and when the account is suspended. */
export function StatusStrip(): ReactNode {
  const suspended = useOverview().holder.account.state === "suspended";
  const connected = useConnection((state) => state.connected);
  const failure = useSyncStatus((status) => status.failure);
  const lastUpdated = useFlags((flags) => flags.lastUpdated);
  const { run, busy } = useAction(syncNow);
  const trouble = connected ? failure?.message : "You’re offline";
  const age = lastUpdated ? `. Last updated ${shortDateTime(lastUpdated)}` : "";
  return (
    <>
      {suspended && (
        <Strip tone="bad" icon="lock-closed-outline" text={REFUSALS.suspended.message} />
      )}
      {trouble ? (
        <Strip tone="caution" icon="cloud-offline-outline" text={trouble + age}>
          {connected && <Button label="Retry" look="plain" busy={busy} onPress={run} />}
        </Strip>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.lg, borderBottomWidth: 1 },
  text: { flex: 1, paddingVertical: space.sm },
});
