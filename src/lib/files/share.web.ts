let printFrame: HTMLIFrameElement | undefined;
let downloadUrl = "";

export async function discardSharedFiles(): Promise<void> {
  printFrame?.remove();
  URL.revokeObjectURL(downloadUrl);
}

export async function shareCsv(name: string, text: string): Promise<void> {
  await discardSharedFiles();
  downloadUrl = URL.createObjectURL(new Blob([text], { type: "text/csv" }));
  Object.assign(document.createElement("a"), { href: downloadUrl, download: name }).click();
}

/** Opens the browser's print dialog, which can save a PDF. */
export async function sharePdf(name: string, html: string): Promise<void> {
  await discardSharedFiles();
  const frame = Object.assign(document.createElement("iframe"), {
    title: name,
    srcdoc: html,
    hidden: true,
  });
  frame.onload = () => frame.contentWindow?.print();
  printFrame = document.body.appendChild(frame);
}
