import { useEffect } from "react";
import { create } from "zustand";

import type { PushPermission } from "@/types/push";

import { useConnection } from "../backend/connection";
import { saveFlags, useFlags } from "../storage/flags";
import { askPushPermission, readPushPermission } from "./device";

const usePermission = create<PushPermission | null>(() => null);

async function reread(): Promise<void> {
  usePermission.setState(await readPushPermission());
}

/** Read again on each return to the app, since it changes in the system's settings. */
export function usePushPermission(): PushPermission | null {
  const foreground = useConnection((state) => state.foreground);
  useEffect(() => {
    if (foreground) void reread();
  }, [foreground]);
  return usePermission();
}

export async function allowPush(): Promise<void> {
  if ((await readPushPermission()) === "askable") await askPushPermission();
  await reread();
}

/** Asks once on this phone, when a first request gives the holder something to hear about. */
export async function offerPush(): Promise<void> {
  if (useFlags.getState().pushOffered) return;
  await saveFlags({ pushOffered: true });
  await allowPush();
}
