import type { ReactNode } from "react";

import { openSettings } from "@/lib/device/openSettings";

import { Button } from "../ui/Button";
import { Message } from "../ui/Message";
import { Page } from "../ui/Page";

const MESSAGES = {
  starting: { title: "Starting the camera" },
  denied: {
    icon: "camera-outline",
    title: "Purser needs the camera",
    text: "The club uses one selfie to check that this account is yours. Allow the camera in your settings, then come back.",
  },
  missing: {
    icon: "phone-portrait-outline",
    title: "Device not supported",
    text: "This step needs a front camera. Sign in on a phone that has one.",
  },
  failed: {
    icon: "warning-outline",
    title: "The camera didn’t start",
    text: "Close other apps that use it, then open this step again.",
  },
} as const;
export type Trouble = keyof typeof MESSAGES;

export function CameraTrouble({ trouble }: { trouble: Trouble }): ReactNode {
  return (
    <Page>
      <Message {...MESSAGES[trouble]}>
        {trouble === "denied" && <Button label="Open settings" onPress={openSettings} />}
      </Message>
    </Page>
  );
}
