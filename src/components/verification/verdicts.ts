import type { Tone } from "@/theme";
import type { Account } from "@/types/account";

type Verdict = { tone: Tone; title: string; text: string };

const UNFINISHED: Verdict = {
  tone: "caution",
  title: "Verify your account",
  text: "You can withdraw once the club has approved all three steps.",
};

export const VERDICTS: Record<Account["verification_state"], Verdict> = {
  not_started: UNFINISHED,
  in_progress: UNFINISHED,
  submitted: {
    tone: "info",
    title: "Verification in review",
    text: "The club is checking your steps, and will tell you when it is done.",
  },
  rejected: {
    tone: "bad",
    title: "A step needs redoing",
    text: "The club could not accept one of your steps. Do it again to withdraw.",
  },
  approved: { tone: "good", title: "You are verified", text: "There is nothing more to do." },
};
