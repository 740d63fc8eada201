import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { SessionRow } from "@/components/security/SessionRow";
import { SignOutSheet } from "@/components/security/SignOutSheet";
import { Screen } from "@/components/shell/Screen";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { layout } from "@/components/ui/layout";
import { Message } from "@/components/ui/Message";
import { Page } from "@/components/ui/Page";
import { ServerButton } from "@/components/ui/ServerButton";
import { usePull } from "@/components/ui/usePull";
import { useFetchedFact } from "@/lib/cache/useFetchedFact";
import { activeSessions, endSessions } from "@/lib/security/sessions";
import type { DeviceSession } from "@/types/account";

export default function ActiveSessions(): ReactNode {
  const { fact: sessions, error, refresh } = useFetchedFact(activeSessions);
  const [ending, setEnding] = useState<DeviceSession | "others" | null>(null);
  const close = (): void => setEnding(null);
  const one = ending === "others" ? null : ending;
  const alone = !sessions?.some((session) => !session.current);
  return (
    <Screen title="Active sessions">
      <Page
        refreshControl={usePull(refresh)}
        footer={
          <ServerButton
            label="End all others"
            look="danger"
            disabled={alone}
            hint={sessions && alone ? "No other device is signed in" : null}
            onPress={() => setEnding("others")}
          />
        }
      >
        {error && (
          <Banner tone="caution" text="Couldn’t check for newer sign-ins.">
            <Button label="Check again" look="plain" onPress={refresh} />
          </Banner>
        )}
        {sessions === null && !error && <Message title="Loading your sessions" />}
        <View style={layout.bleed}>
          {sessions?.map((session) => (
            <SessionRow key={session.id} session={session} onEnd={() => setEnding(session)} />
          ))}
        </View>
      </Page>
      {one?.current && <SignOutSheet onClose={close} />}
      {ending && !one?.current && (
        <ConfirmSheet
          title={one ? "End this session?" : "End all other sessions?"}
          text={`${one?.device_name ?? "Every other device"} will be signed out at once.`}
          confirmLabel={one ? "Yes, end it" : "Yes, end them"}
          keepLabel="Not now"
          action={() => endSessions(one ? { sessionId: one.id } : { allOthers: true })}
          onClose={close}
        />
      )}
    </Screen>
  );
}
