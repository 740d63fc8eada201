import type { z } from "zod";

import { type ActionForm, useActionForm } from "../actions/useActionForm";
import { useOverview } from "../cache/useOverview";
import { destinationForm, saveDestination } from "./saveDestination";

type Values = z.infer<typeof destinationForm>;
export type DestinationForm = ActionForm<Values, Values>;

/** Held by the screen and not by its sheet, so that closing the sheet loses nothing typed. */
export function useDestinationForm(onSaved: (id: string) => void): DestinationForm {
  return useActionForm({
    schema: destinationForm,
    initial: { holderName: useOverview().holder.account.full_name, keyType: "email", keyValue: "" },
    blame: { invalid_key: "keyValue", duplicate_destination: "keyValue" },
    action: async (values, { reset }) => {
      onSaved(await saveDestination(values));
      reset();
    },
  });
}
