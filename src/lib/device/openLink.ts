import { openURL } from "expo-linking";

import { showToast } from "../actions/toast";

export function openLink(url: string): void {
  openURL(url).catch(() => showToast("No app on this phone can open that"));
}
