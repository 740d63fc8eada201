import type { ReactNode } from "react";
import { Image } from "react-native";

import { useAction } from "@/lib/actions/useAction";
import { readPhoto } from "@/lib/files/photos";
import { submitStep } from "@/lib/verification/submitStep";

import { goBack } from "../shell/Screen";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { layout } from "../ui/layout";
import { Page } from "../ui/Page";
import { ServerButton } from "../ui/ServerButton";
import { Txt } from "../ui/Txt";
import { PhotoFrame } from "./Viewfinder";

export function SelfieReview({ uri, onRetake }: { uri: string; onRetake: () => void }): ReactNode {
  const { run, busy, refusal } = useAction(
    async () => submitStep("selfie", await readPhoto(uri)),
    goBack,
  );
  return (
    <Page
      footer={
        <>
          <Banner text={refusal?.message} />
          <ServerButton label="Confirm" busy={busy} onPress={run} />
          <Button label="Retake" look="outlined" disabled={busy} onPress={onRetake} />
        </>
      }
    >
      <PhotoFrame>
        <Image source={{ uri }} aria-label="Your selfie" style={layout.fill} />
      </PhotoFrame>
      <Txt color="muted" centred>
        Is your whole face clear and in focus?
      </Txt>
    </Page>
  );
}
