import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { create } from "zustand";

import { ROLES } from "@rules/vocabulary";

const flagsSchema = z.object({
  hideAmounts: z.boolean().catch(false),
  pushOffered: z.boolean().catch(false),
  deviceId: z.string().catch(() => randomUUID()),
  /** When the last sync that succeeded began. */
  lastUpdated: z.number().nullable().catch(null),
  /**
   * The id of the next withdrawal request. It stays until a withdrawal bearing it is seen, even
   * across a sign-out: it is random, and says nothing of anyone.
   */
  requestId: z.string().catch(() => randomUUID()),
  /** A request that was sent and whose answer has not been heard. */
  unconfirmed: z
    .object({ amountMinor: z.int(), destinationId: z.string(), since: z.number() })
    .nullable()
    .catch(null),
  /** The e-mailed code that the app is waiting for. */
  awaitedCode: z
    .object({
      purpose: z.enum(["signup", "recovery"]),
      email: z.string(),
      registrant: z.object({ fullName: z.string(), role: z.enum(ROLES) }).optional(),
      wrongTries: z.int(),
      resendAt: z.number(),
    })
    .nullable()
    .catch(null),
});
export type Flags = z.infer<typeof flagsSchema>;

/** Small values that outlast a restart and a rebuilt cache. Ready once `loadFlags` resolves. */
export const useFlags = create<Flags>(() => flagsSchema.parse({}));

export async function loadFlags(): Promise<void> {
  const stored = await AsyncStorage.multiGet(Object.keys(flagsSchema.shape));
  const values = stored.map(([name, text]) => [name, text && JSON.parse(text)]);
  await saveFlags(flagsSchema.parse(Object.fromEntries(values)));
}

/** Screens see the change at once. It is on disk when this resolves. */
export async function saveFlags(flags: Partial<Flags>): Promise<void> {
  useFlags.setState(flags);
  await AsyncStorage.multiSet(
    Object.entries(flags).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}
