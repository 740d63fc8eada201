import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

export type ToastDetails = { retry?: () => void };

export function showToast(message: string, details: ToastDetails = {}): void {
  Toast.show({
    type: "info",
    text1: message,
    props: details,
    visibilityTime: details.retry ? 10_000 : 3_000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const hideToast = (): void => Toast.hide();
