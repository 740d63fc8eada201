import { readBody } from "./body.ts";
import { publicClient } from "./database.ts";
import { z } from "./deps.ts";
import { Refusal } from "./refusal.ts";
import { serve } from "./serve.ts";

const callerSchema = z.object({
  account_id: z.string(),
  session_id: z.string(),
  email: z.string(),
  state: z.string(),
  locked_out: z.boolean(),
  club: z.object({
    country: z.string(),
    minimum_minor: z.int(),
    fixed_fee_minor: z.int(),
    fee_rate_bps: z.int(),
  }),
});
export type Caller = z.infer<typeof callerSchema> & { token: string };

async function identify(request: Request): Promise<Caller> {
  // Only a JWT will do: the public key passes the gateway too.
  const token = request.headers
    .get("Authorization")
    ?.match(/^Bearer ([\w-]+\.[\w-]+\.[\w-]+)$/i)?.[1];
  if (!token) throw new Refusal("session_ended");
  const { data, error, status } = await publicClient(token).rpc("describe_caller");
  if (status === 401 || status === 403) throw new Refusal("session_ended");
  if (error) throw new Error(`describe_caller: ${error.message}`);
  return { ...callerSchema.parse(data), token };
}

/** Serves a holder's action. It runs only for a live sign-in, an active account and a valid body. */
export function serveHolder<Body>(
  schema: z.ZodType<Body>,
  act: (body: Body, caller: Caller, request: Request) => Promise<unknown>,
): void {
  serve(async (request) => {
    const caller = await identify(request);
    if (caller.state !== "active") throw new Refusal("suspended");
    return act(await readBody(request, schema), caller, request);
  });
}
