import { newHolder } from "../../support/backend";
import { expect, test } from "../phone";

test("an unreadable cache is rebuilt", async ({ phone, page }) => {
  await phone.signIn(await newHolder({ balance: 12345 }));
  await page.goto("/metadata.json");
  const corruptDatabaseFiles = async () => {
    let corruptedFileCount = 0;
    for await (const directory of (await navigator.storage.getDirectory()).values()) {
      for await (const handle of directory.values()) {
        const { size } = await handle.getFile();
        if (size <= 4096) continue;
        // The first 4,096 bytes are the browser file system's own header.
        const file = await handle.createWritable({ keepExistingData: true });
        await file.write({ type: "write", position: 4096, data: "x".repeat(size - 4096) });
        await file.close();
        corruptedFileCount++;
      }
    }
    return corruptedFileCount;
  };
  await expect(async () =>
    expect(await page.evaluate(corruptDatabaseFiles)).toBeGreaterThan(0),
  ).toPass({
    timeout: 20_000,
  });
  await page.goto("/statement");
  await phone.reads("Closing balance", "$123.45");
});
