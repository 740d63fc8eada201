import pLimit from "p-limit";

import { vault } from "./vault";

export type Secret = {
  /** Null when there is none, or when the secure store cannot be read. */
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
  remove(): Promise<void>;
};

/**
 * Text of any length in the secure store, which may take only 2,048 bytes a value. The entry
 * `name` lists the pieces. New pieces go under other keys first, so a write cut short loses nothing.
 */
export function secret(name: string): Secret {
  const inTurn = pLimit(1);
  const listed = async (): Promise<string[]> => (await vault.get(name))?.split(" ") ?? [];
  const removeAll = (keys: string[]): Promise<unknown> => Promise.all(keys.map(vault.remove));

  async function read(): Promise<string | null> {
    const pieces = await Promise.all((await listed()).map(vault.get));
    return pieces.length === 0 || pieces.includes(null) ? null : decodeURI(pieces.join(""));
  }

  async function write(text: string): Promise<void> {
    const old = await listed().catch(() => []);
    const side = old[0] === `${name}.a0` ? "b" : "a";
    const pieces = encodeURI(text).match(/.{1,2000}/g) ?? [""];
    const keyOf = (index: number): string => `${name}.${side}${index}`;
    await Promise.all(pieces.map((piece, index) => vault.set(keyOf(index), piece)));
    await vault.set(name, pieces.map((_, index) => keyOf(index)).join(" "));
    await removeAll(old);
  }

  async function remove(): Promise<void> {
    await removeAll([name, ...(await listed().catch(() => []))]);
  }

  return {
    read: () => inTurn(read).catch(() => null),
    write: (text) => inTurn(write, text),
    remove: () => inTurn(remove),
  };
}
