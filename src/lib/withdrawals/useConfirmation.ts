import { useEffect, useState } from "react";

import { feeFor } from "@rules/fee";

import { showToast } from "../actions/toast";
import { type ActionForm, useActionForm } from "../actions/useActionForm";
import { passwordForm } from "../auth/forms";
import { refusal, toFailure } from "../backend/failure";
import { useOverview } from "../cache/useOverview";
import { useFlags } from "../storage/flags";
import { requestWithdrawal } from "./requestWithdrawal";
import { openMadeRequest } from "./useUnconfirmed";
import { useWithdrawal } from "./useWithdrawals";

type Password = { password: string };

/** The Confirm step. It leaves for the request's detail as soon as the request is known to exist. */
export function useConfirmation(
  amountMinor: number,
  destinationId: string,
): ActionForm<Password, Password> & { feeMinor: number } {
  const { club, cursor } = useOverview();
  // Held for the life of the screen, so that no tap or retry on it can make a second request.
  const [requestId] = useState(useFlags.getState().requestId);
  const [answeredId, setAnsweredId] = useState<string>();
  const madeId = useWithdrawal("request_id", requestId)?.id ?? answeredId;

  // A sync must not change the figures under the holder's thumb. They change only with a message.
  const currentFee = feeFor(amountMinor, club);
  const [shownFee, setShownFee] = useState<number | null>(currentFee);
  if (shownFee === null) setShownFee(currentFee);
  const feeMinor = shownFee ?? currentFee;

  useEffect(() => {
    if (madeId) openMadeRequest(requestId, madeId);
  }, [requestId, madeId]);

  const form = useActionForm({
    schema: passwordForm,
    initial: { password: "" },
    blame: { wrong_password: "password" },
    action: async ({ password }) => {
      try {
        if (feeMinor !== currentFee) throw refusal("fee_changed");
        const order = {
          requestId,
          amountMinor,
          expectedFeeMinor: feeMinor,
          destinationId,
          password,
          cursor,
        };
        setAnsweredId(await requestWithdrawal(order));
      } catch (error) {
        const failure = toFailure(error);
        if (failure.code === "fee_changed") setShownFee(null);
        if (failure.withdrawalId) {
          showToast(failure.message);
          setAnsweredId(failure.withdrawalId);
        } else if (!failure.worthRetrying || useFlags.getState().requestId === requestId) {
          // Otherwise a sync found the request while its own reply hung, and nothing is amiss.
          throw failure;
        }
      }
    },
  });
  return { ...form, busy: form.busy || madeId !== undefined, feeMinor };
}
