import type { ReactNode } from "react";

import { KEY_NAMES } from "@/lib/destinations/keys";
import { useConfirmation } from "@/lib/withdrawals/useConfirmation";
import { useUnconfirmed } from "@/lib/withdrawals/useUnconfirmed";
import type { Destination } from "@/types/withdrawal";

import { Banner } from "../ui/Banner";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Line } from "../ui/Line";
import { Page } from "../ui/Page";
import { ServerButton } from "../ui/ServerButton";
import { Quote } from "./Quote";
import { UnconfirmedBanner } from "./UnconfirmedBanner";

export function ConfirmForm({
  amountMinor,
  destination,
}: {
  amountMinor: number;
  destination: Destination;
}): ReactNode {
  const form = useConfirmation(amountMinor, destination.id);
  const resending = useUnconfirmed() !== null && !form.busy;
  return (
    <Page
      footer={
        <>
          <Banner text={form.problem} />
          <ServerButton
            label={resending ? "Send again" : "Confirm withdrawal"}
            busy={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <Quote figures={{ amountMinor, feeMinor: form.feeMinor }} />
      <Card>
        <Line label="To" value={destination.holder_name} />
        <Line label={KEY_NAMES[destination.key_type]} value={destination.key_value} />
      </Card>
      <Field
        form={form}
        name="password"
        label="Password"
        kind="password"
        hint="Enter it again to show that this is you"
      />
      {!form.busy && <UnconfirmedBanner onConfirmStep />}
    </Page>
  );
}
