import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

const folder = (): Directory => new Directory(Paths.cache, "shared");

export async function discardSharedFiles(): Promise<void> {
  const shared = folder();
  if (shared.exists) shared.delete();
}

/** The other app may read a file after the sheet closes, so each stays until the next or a sign-out. */
async function nextFile(name: string): Promise<File> {
  await discardSharedFiles();
  folder().create();
  return new File(folder(), name);
}

export async function shareCsv(name: string, text: string): Promise<void> {
  const file = await nextFile(name);
  await file.write(text);
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

export async function sharePdf(name: string, html: string): Promise<void> {
  // iOS takes its margins from here, and Android from the page's own style.
  const printed = await printToFileAsync({
    html,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
  const file = await nextFile(name);
  await new File(printed.uri).move(file);
  await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
}
