import { Stack } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import type { ViewInstance } from "react-native";

import { goBack, Screen } from "@/components/shell/Screen";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Page } from "@/components/ui/Page";
import { ServerButton } from "@/components/ui/ServerButton";
import { Txt } from "@/components/ui/Txt";
import { SignaturePad } from "@/components/verification/SignaturePad";
import { useAction } from "@/lib/actions/useAction";
import { isSignature, type Stroke, submitSignature } from "@/lib/verification/signature";

export default function Signature(): ReactNode {
  const sheet = useRef<ViewInstance>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const { run, busy, refusal } = useAction(() => submitSignature(sheet), goBack);
  const blank = strokes.length === 0;
  const enough = isSignature(strokes);
  return (
    <Screen title="Signature">
      {/* A stroke from left to right must not be taken for iOS's swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Page
        footer={
          <>
            <Banner text={refusal?.message} />
            <ServerButton
              label="Confirm"
              disabled={!enough}
              hint={blank || enough ? null : "Draw your whole signature"}
              busy={busy}
              onPress={run}
            />
            <Button
              label="Clear"
              look="outlined"
              disabled={blank || busy}
              onPress={() => setStrokes([])}
            />
          </>
        }
      >
        <SignaturePad ref={sheet} strokes={strokes} onChange={setStrokes} />
        <Txt color="muted" centred>
          Sign in the box with your finger, as you would on paper.
        </Txt>
      </Page>
    </Screen>
  );
}
