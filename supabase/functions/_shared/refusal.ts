import { REFUSALS, type RefusalCode } from "./rules/refusals.ts";

/** Thrown anywhere in a function, and sent as a 4xx with `{code, message}`. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly extra: { message?: string; withdrawalId?: string } = {},
  ) {
    super(extra.message ?? REFUSALS[code].message);
  }
}
