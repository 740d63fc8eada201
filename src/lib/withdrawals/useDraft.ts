import { useState } from "react";

import type { Destination } from "@/types/withdrawal";

import { useOverview } from "../cache/useOverview";
import { parseAmount } from "../money/parseAmount";
import { useMoney } from "../money/useMoney";
import { amountForNet, amountProblem } from "./quote";
import { useWithdrawals } from "./useWithdrawals";

/** Whether the typed figure is what leaves the balance or what arrives. */
type AmountSide = "gross" | "net";

type Draft = {
  side: AmountSide;
  setSide: (side: AmountSide) => void;
  typed: string;
  setTyped: (typed: string) => void;
  hasUnsavedInput: boolean;
  takeMax: () => void;
  /** What leaves the balance. */
  amountMinor: number | undefined;
  problem: string | undefined;
  destination: Destination | undefined;
  chooseDestination: (id: string) => void;
};

export type DraftStart = { amountMinor?: number; destinationId?: string };

export function useDraft(start: DraftStart): Draft {
  const { wallet, club, holder } = useOverview();
  const money = useMoney();
  const [side, setSide] = useState<AmountSide>("gross");
  const initialText = start.amountMinor ? money.plain(start.amountMinor) : "";
  const [typed, setTyped] = useState(initialText);
  const [chosenId, chooseDestination] = useState(start.destinationId);

  const { minor, problem } = parseAmount(typed, money);
  const amountMinor = minor !== undefined && side === "net" ? amountForNet(minor, club) : minor;

  const { destinations } = holder;
  const lastUsedId = useWithdrawals("all").rows?.[0]?.destination_id;
  const only = destinations.length === 1 ? destinations[0] : undefined;

  return {
    side,
    setSide,
    typed,
    setTyped,
    hasUnsavedInput: typed !== "" && typed !== initialText,
    takeMax: () => {
      setSide("gross");
      setTyped(money.plain(wallet.available_minor));
    },
    amountMinor,
    problem:
      amountMinor === undefined
        ? problem
        : amountProblem(amountMinor, wallet.available_minor, club, money),
    destination: destinations.find(({ id }) => id === (chosenId ?? lastUsedId)) ?? only,
    chooseDestination,
  };
}
