import { router } from "expo-router";
import type { ReactNode } from "react";

import { draftHref } from "@/lib/withdrawals/draftParams";
import type { DraftStart } from "@/lib/withdrawals/useDraft";
import { useObstacle } from "@/lib/withdrawals/useObstacle";

import { Button, type ButtonProps } from "../ui/Button";

type Props = Pick<ButtonProps, "label" | "look"> & { start?: DraftStart };

/** Opens the form, or the verification hub, or gives the one reason that it cannot. */
export function WithdrawButton({ start = {}, ...button }: Props): ReactNode {
  const obstacle = useObstacle();
  return (
    <Button
      {...button}
      disabled={obstacle !== null && !obstacle.verify}
      hint={obstacle?.reason}
      onPress={() => router.navigate(obstacle?.verify ? "/verification" : draftHref("new", start))}
    />
  );
}
