import { File } from "expo-file-system";

export function readPhoto(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

export function discardPhoto(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
