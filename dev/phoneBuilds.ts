import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";

import { PASSWORD } from "./backend/holders";
import { appSettings, type Backend } from "./backend/instance";
import { PEOPLE } from "./demo/people";
import { capture } from "./shell";

/** Exports the Android and iOS bundles as text, and returns their paths. */
export async function exportPhones(backend: Backend, folder: string): Promise<string[]> {
  const args = [
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    "--no-bytecode",
    "--source-maps",
    "--output-dir",
    folder,
  ];
  await capture("expo", args, { ...appSettings(backend), EXPO_NO_DOTENV: "1" });
  return globSync(`${folder}/_expo/static/js/*/*.js`).sort();
}

type IndexedSourceMap = { sections: { map: { sources: string[] } }[] };

export async function checkPhoneBundles(backend: Backend): Promise<void> {
  const bundles = await exportPhones(backend, ".cache/phones");
  assert.equal(bundles.length, 2);
  const secrets = [backend.secretKey, PASSWORD, ...Object.values(PEOPLE).map(({ email }) => email)];
  for (const path of bundles) {
    const code = readFileSync(path, "utf8");
    const { sections } = JSON.parse(readFileSync(`${path}.map`, "utf8")) as IndexedSourceMap;
    const own = sections
      .flatMap(({ map }) => map.sources)
      .filter((source) => !source.includes("node_modules"));
    assert(
      code.includes(backend.url) && own.some((source) => source.endsWith("src/theme.ts")),
      `${path} is not the app`,
    );
    assert.deepEqual(
      secrets.filter((secret) => code.includes(secret)),
      [],
    );
    assert.deepEqual(
      own.filter((source) => /^\/?(dev|tests|bench)\/|\.web\./.test(source)),
      [],
    );
  }
}

type Node = { $: Record<string, string> };

/** Reads the manifest and Info.plist that prebuild would write. */
export async function checkNativeSettings(): Promise<void> {
  const config = JSON.parse(await capture("expo", ["config", "--type", "introspect", "--json"]));
  const { android, ios } = config._internal.modResults;
  const manifest: { "uses-permission": Node[]; application: Node[] } = android.manifest.manifest;

  const asked = manifest["uses-permission"].filter(({ $ }) => $["tools:node"] !== "remove");
  assert.deepEqual(asked.map(({ $ }) => $["android:name"]?.split(".").at(-1)).sort(), [
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
  ]);
  assert.equal(manifest.application[0]?.$["android:allowBackup"], "false");
  // The local network is for finding Metro. expo-dev-client strips that key from a release build.
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    ["NSCameraUsageDescription", "NSLocalNetworkUsageDescription"],
  );
}
