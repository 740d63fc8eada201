import type { ReactNode } from "react";

import { describeKey } from "@/lib/destinations/keys";
import type { Payee } from "@/types/withdrawal";

import { Row } from "../ui/Row";

type Props = { destination: Payee; end: ReactNode; onPress?: () => void };

export function DestinationRow({ destination, ...rest }: Props): ReactNode {
  return (
    <Row
      {...rest}
      icon="wallet-outline"
      title={destination.holder_name}
      detail={describeKey(destination)}
    />
  );
}
