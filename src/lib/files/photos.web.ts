export async function readPhoto(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

export function discardPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
