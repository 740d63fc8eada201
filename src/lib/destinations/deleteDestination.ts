import { actThrough } from "../backend/act";

export async function deleteDestination(destinationId: string): Promise<void> {
  await actThrough("delete-destination", { destinationId });
}
