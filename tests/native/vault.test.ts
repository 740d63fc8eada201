import { setItemAsync } from "expo-secure-store";

import { vault } from "@/lib/storage/vault";

test("secrets go to the secure store, for this device only", async () => {
  await vault.set("key", "value");
  expect(setItemAsync).toHaveBeenCalledWith("key", "value", {
    keychainAccessible: "this device only",
  });
  expect(await vault.get("key")).toBe("value");
  await vault.remove("key");
  expect(await vault.get("key")).toBeNull();
});
