import {
  FunctionsFetchError,
  FunctionsHttpError,
  type SupabaseClient,
} from "@supabase/supabase-js";
import { z } from "zod";

import { isRefusalCode } from "@rules/refusals";

import { Failure, refusal } from "./failure";

/** The shape that the SDK gives table reads and RPCs. Status 0 means that no answer came. */
export type Reply = { status: number; data: unknown; error: unknown };

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  withdrawalId: z.string().optional(),
});

export function readReply<Data>({ status, data, error }: Reply, schema: z.ZodType<Data>): Data {
  if (!error) return schema.parse(data);
  if (status === 0) throw new Failure("unreachable");
  const said = status < 500 ? refusalSchema.safeParse(error).data : undefined;
  // A function sends its code and words. SQL sends the code alone, as its message.
  if (said && isRefusalCode(said.message)) throw refusal(said.message);
  if (said && /^[a-z_]+$/.test(said.code)) throw new Failure("refused", said);
  throw new Failure("broken");
}

/** Invokes an Edge Function, and gives its answer the shape of a `Reply`. */
export async function invoke(client: SupabaseClient, name: string, body: object): Promise<Reply> {
  const { data, error } = await client.functions.invoke<unknown>(name, { body });
  if (error instanceof FunctionsHttpError) {
    const response: Response = error.context;
    return {
      status: response.status,
      data,
      error: (await response.json().catch(() => null)) ?? error,
    };
  }
  return { status: error instanceof FunctionsFetchError ? 0 : 200, data, error };
}
