import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { AppState } from "react-native";
import { create } from "zustand";

export const useConnection = create(() => ({ connected: true, foreground: true }));

/** Follows the phone's network and whether Purser is on screen, for the life of the app. */
export async function watchConnection(): Promise<void> {
  const note = (state: NetworkState): void =>
    useConnection.setState({ connected: state.isConnected !== false });
  addNetworkStateListener(note);
  AppState.addEventListener("change", (state) => {
    useConnection.setState({ foreground: state !== "background" });
    // A suspended app misses network events.
    if (state === "active") void getNetworkStateAsync().then(note);
  });
  note(await getNetworkStateAsync());
}
