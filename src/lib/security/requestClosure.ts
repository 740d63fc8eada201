import { actThrough } from "../backend/act";

export async function requestClosure({ password }: { password: string }): Promise<void> {
  await actThrough("request-closure", { password });
}
