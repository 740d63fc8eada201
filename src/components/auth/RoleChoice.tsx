import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Role, ROLES } from "@rules/vocabulary";

import { ROLE_NAMES } from "@/lib/profile/words";
import { colors, space } from "@/theme";

import { FieldFrame, fieldStyles } from "../ui/FieldFrame";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Tap } from "../ui/Tap";
import { Txt } from "../ui/Txt";

const ABOUT: Record<Role, string> = {
  user: "I belong to the club",
  consultant: "I work with the club and its members",
};

export function RoleChoice({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}): ReactNode {
  return (
    <FieldFrame label="Role">
      <View role="radiogroup" aria-label="Role" style={layout.stack}>
        {ROLES.map((role) => (
          <Tap
            key={role}
            role="radio"
            aria-checked={role === value}
            onPress={() => onChange(role)}
            style={[fieldStyles.box, styles.card, role === value && styles.chosen]}
          >
            <Icon name={role === value ? "radio-button-on" : "radio-button-off"} />
            <View style={layout.fill}>
              <Txt kind="strong">{ROLE_NAMES[role]}</Txt>
              <Txt kind="small" color="muted">
                {ABOUT[role]}
              </Txt>
            </View>
          </Tap>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingVertical: space.sm },
  chosen: { borderColor: colors.brand, backgroundColor: colors.tint },
});
