import { act } from "../backend/act";

/** Marks one item read, or without an id all of them. */
export async function markRead(id?: string): Promise<void> {
  await act((client) =>
    client
      .from("notifications")
      .update({ read: true })
      .match({ read: false, ...(id && { id }) }),
  );
}
