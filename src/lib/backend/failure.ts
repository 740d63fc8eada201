import { REFUSALS, type RefusalCode } from "@rules/refusals";

const WORDS = {
  /** No signal, or no answer in time. The call may still have reached the server. */
  unreachable: "Couldn’t reach the club. Check your signal",
  /** A 5xx, an unreadable reply, or a fault on the phone. */
  broken: "Something went wrong",
  /** The sign-in that made the call is over, and the app has left its screens. */
  ended: REFUSALS.session_ended.message,
  /** A definite no. Nothing was changed. */
  refused: REFUSALS.invalid_request.message,
};

type Details = { code?: string; message?: string; withdrawalId?: string };

/** What every action throws. Its message is fit to show. */
export class Failure extends Error {
  readonly kind: keyof typeof WORDS;
  readonly code?: string;
  readonly withdrawalId?: string;

  constructor(kind: keyof typeof WORDS, details: Details = {}) {
    super(details.message ?? WORDS[kind]);
    this.kind = kind;
    this.code = details.code;
    this.withdrawalId = details.withdrawalId;
  }

  get worthRetrying(): boolean {
    return this.kind === "unreachable" || this.kind === "broken";
  }
}

export function refusal(code: RefusalCode): Failure {
  return new Failure("refused", { code, message: REFUSALS[code].message });
}

export function toFailure(error: unknown): Failure {
  return error instanceof Failure ? error : Object.assign(new Failure("broken"), { cause: error });
}

/** For `catch`, where one refusal means that the work is already done. */
export function ignoring(code: RefusalCode): (error: unknown) => void {
  return (error) => {
    if (toFailure(error).code !== code) throw error;
  };
}
