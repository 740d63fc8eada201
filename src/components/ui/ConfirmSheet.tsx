import type { ReactNode } from "react";

import { useAction } from "@/lib/actions/useAction";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { ServerButton } from "./ServerButton";
import { Sheet } from "./Sheet";
import { Txt } from "./Txt";

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  keepLabel: string;
  worksOffline?: boolean;
  action: () => Promise<void>;
  onClose: () => void;
};

/** Asks before something that cannot be undone, and stays open to say why if it is refused. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  keepLabel,
  worksOffline,
  action,
  onClose,
}: Props): ReactNode {
  const { run, busy, refusal } = useAction(action, onClose);
  const Confirm = worksOffline ? Button : ServerButton;
  return (
    <Sheet title={title} onClose={onClose}>
      {refusal ? (
        <Banner text={refusal.message} />
      ) : (
        <>
          <Txt color="muted">{text}</Txt>
          <Confirm label={confirmLabel} look="danger" busy={busy} onPress={run} />
        </>
      )}
      <Button label={refusal ? "OK" : keepLabel} look="outlined" onPress={onClose} />
    </Sheet>
  );
}
