import { actThrough } from "../backend/act";

export async function cancelWithdrawal(withdrawalId: string): Promise<void> {
  await actThrough("cancel-withdrawal", { withdrawalId });
}
