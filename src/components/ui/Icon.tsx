import { Ionicons, type IoniconsIconName } from "@react-native-vector-icons/ionicons";
import { memo, type ReactNode } from "react";

import { colors, sizes } from "@/theme";

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: string };

/** Decoration only: the control around it carries the label. */
export const Icon = memo(function Icon({
  name,
  size = sizes.icon,
  color = colors.brand,
}: Props): ReactNode {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
