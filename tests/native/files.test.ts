import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { discardPhoto, readPhoto } from "@/lib/files/photos";
import { discardSharedFiles, shareCsv, sharePdf } from "@/lib/files/share";

async function fileOf(name, text) {
  const file = new File(Paths.cache, name);
  await file.write(text);
  return file;
}
const lastShared = () => new File(shareAsync.mock.lastCall[0]);

test("an export is shared under its name, and lasts until the next one or a sign-out", async () => {
  await shareCsv("March.csv", "Bônus");
  const csv = lastShared();
  expect([csv.name, await csv.text(), shareAsync.mock.lastCall[1].mimeType]).toEqual([
    "March.csv",
    "Bônus",
    "text/csv",
  ]);

  const printed = await fileOf("printed.pdf", "%PDF");
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await sharePdf("March.pdf", "<p>Statement");
  const pdf = lastShared();
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: "<p>Statement" }));
  expect([pdf.name, await pdf.text(), csv.exists, printed.exists]).toEqual([
    "March.pdf",
    "%PDF",
    false,
    false,
  ]);

  await discardSharedFiles();
  expect(pdf.exists).toBe(false);
});

test("a photo is read as bytes, and can be discarded twice", async () => {
  const photo = await fileOf("selfie.jpg", "12345");
  expect((await readPhoto(photo.uri)).byteLength).toBe(5);
  discardPhoto(photo.uri);
  discardPhoto(photo.uri);
  expect(photo.exists).toBe(false);
});
