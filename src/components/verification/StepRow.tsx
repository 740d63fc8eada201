import { router } from "expo-router";
import type { ReactNode } from "react";

import type { VerificationStep } from "@/types/account";

import { Chip } from "../ui/Chip";
import { Row } from "../ui/Row";
import { Txt } from "../ui/Txt";

const STEPS = {
  terms: {
    icon: "document-text-outline",
    title: "Accept terms",
    todo: "Read and accept the club’s terms",
  },
  selfie: { icon: "camera-outline", title: "Selfie", todo: "Take a photo of your face" },
  signature: { icon: "create-outline", title: "Signature", todo: "Sign with your finger" },
} as const;
export const STEP_ORDER = Object.keys(STEPS);

const BADGES = {
  pending: { label: "Pending", tone: "caution" },
  submitted: { label: "Submitted", tone: "info" },
  approved: { label: "Approved", tone: "good" },
  rejected: { label: "Rejected", tone: "bad" },
} as const;

export function StepRow({
  step: { kind, state, review_note },
}: {
  step: VerificationStep;
}): ReactNode {
  const { icon, title, todo } = STEPS[kind];
  const details = {
    pending: todo,
    rejected: "Tap to do it again",
    submitted: "Waiting for the club",
    approved: "Done",
  };
  const open = state === "pending" || state === "rejected";
  return (
    <Row
      testID={`step ${kind}`}
      icon={icon}
      title={title}
      detail={details[state]}
      end={<Chip {...BADGES[state]} icon={open ? "chevron-forward" : undefined} />}
      onPress={open ? () => router.navigate(`/verification/${kind}`) : undefined}
    >
      {review_note ? (
        <Txt color={state === "rejected" ? "danger" : "muted"}>{review_note}</Txt>
      ) : null}
    </Row>
  );
}
