import { execFile, spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { promisify } from "node:util";

import { z } from "zod";

type Env = Record<string, string>;

/** Runs a program quietly and returns what it printed. A failure carries its output. */
export async function capture(program: string, args: string[], env: Env = {}): Promise<string> {
  const options = { env: { ...process.env, ...env }, maxBuffer: 1 << 28 };
  try {
    return (await promisify(execFile)(program, args, options)).stdout;
  } catch (error) {
    const { message, stdout } = error as { message: string; stdout?: string };
    throw new Error(`${message}\n${stdout ?? ""}`);
  }
}

/** Runs a program on this terminal. */
export async function run(program: string, args: string[], env: Env = {}): Promise<void> {
  const child = spawn(program, args, { stdio: "inherit", env: { ...process.env, ...env } });
  const stop = (): boolean => child.kill();
  process.on("SIGTERM", stop);
  const [status] = await once(child, "exit");
  process.off("SIGTERM", stop);
  if (status !== 0) throw new Error(`${program} ${args.join(" ")} failed`);
}

export function findProgram(...names: string[]): string | undefined {
  return spawnSync("which", names, { encoding: "utf8" }).stdout.split("\n")[0] || undefined;
}

/** The step that `only` names, or without it all of them. */
export function chooseSteps<Step>(steps: Record<string, Step>, only?: string): [string, Step][] {
  const chosen = Object.entries(steps).filter(([name]) => !only || name === only);
  if (chosen.length === 0) throw new Error(`The steps are: ${Object.keys(steps).join(", ")}`);
  return chosen;
}

/** Runs a command's body, and shows a failure as its message alone. */
export function main(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
    process.exit(1);
  });
}
