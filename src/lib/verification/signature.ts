import type { RefObject } from "react";
import type { ViewInstance } from "react-native";
import { captureRef } from "react-native-view-shot";

import { submitStep } from "./submitStep";

export type Stroke = [x: number, y: number][];

const MIN_POINTS = 20;

export const isSignature = (strokes: Stroke[]): boolean => strokes.flat().length >= MIN_POINTS;

/** The PNG goes from memory to the server, so no copy is left on the phone. */
export async function submitSignature(sheet: RefObject<ViewInstance | null>): Promise<void> {
  const base64 = await captureRef(sheet, { format: "png", result: "base64" });
  await submitStep("signature", Uint8Array.from(atob(base64), (char) => char.charCodeAt(0)).buffer);
}
