import { showToast } from "../actions/toast";

/** A page cannot open the browser's settings, so it says where they are. */
export async function openSettings(): Promise<void> {
  showToast("Open this site’s settings from the icon in the address bar");
}
