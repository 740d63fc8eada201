import { zodResolver } from "@hookform/resolvers/zod";
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

import { toFailure } from "../backend/failure";
import { useAction } from "./useAction";

type Options<Typed extends FieldValues, Clean> = {
  schema: z.ZodType<Clean, Typed>;
  initial: DefaultValues<NoInfer<Typed>>;
  action: (values: Clean, form: UseFormReturn<NoInfer<Typed>, unknown, Clean>) => Promise<unknown>;
  onDone?: () => void;
  /** The field beside which each refusal code is shown. */
  blame?: Record<string, FieldPath<NoInfer<Typed>>>;
};

export type ActionForm<Typed extends FieldValues, Clean> = UseFormReturn<Typed, unknown, Clean> & {
  submit: () => Promise<void>;
  busy: boolean;
  /** A refusal that belongs to no one field. */
  problem: string | undefined;
};

/** A form that checks its fields by a schema and then runs an action. */
export function useActionForm<Typed extends FieldValues, Clean extends FieldValues>({
  schema,
  initial,
  action,
  blame = {},
  onDone,
}: Options<Typed, Clean>): ActionForm<Typed, Clean> {
  const form = useForm<Typed, unknown, Clean>({
    resolver: zodResolver(schema),
    defaultValues: initial,
  });

  async function submitValues(values: Clean): Promise<void> {
    try {
      await action(values, form);
    } catch (error) {
      const { code = "", message } = toFailure(error);
      const field = blame[code];
      if (field) form.setError(field, { message }, { shouldFocus: true });
      throw error;
    }
  }

  // Retry submits the form again, because its fields can be edited while the toast is visible.
  const { run, busy, refusal } = useAction(submitValues, onDone, submitForm);

  function submitForm(): Promise<void> {
    return form.handleSubmit((values) => run(values))();
  }

  return {
    ...form,
    submit: submitForm,
    busy,
    problem: blame[refusal?.code ?? ""] ? undefined : refusal?.message,
  };
}
