import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";

import { hideToast, type ToastDetails } from "@/lib/actions/toast";
import { colors, radius, sizes, space } from "@/theme";

import { layout } from "./layout";
import { Tap } from "./Tap";
import { Txt } from "./Txt";

function renderToast({ isVisible, text1, props }: ToastConfigParams<ToastDetails>): ReactNode {
  if (!isVisible) return null;

  function handleRetry(): void {
    hideToast();
    props.retry?.();
  }

  return (
    <View role="alert" style={[layout.inline, styles.toast]}>
      <Txt color="paper" style={layout.fill}>
        {text1}
      </Txt>
      {props.retry && (
        <Tap onPress={handleRetry}>
          <Txt kind="strong" color="tintLine" centred>
            Retry
          </Txt>
        </Tap>
      )}
    </View>
  );
}

/** At the top, clear of the keyboard and of each screen's main button. */
export function Toasts(): ReactNode {
  return (
    <Toast config={{ info: renderToast }} topOffset={useSafeAreaInsets().top + sizes.header} />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    minHeight: sizes.control,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});
