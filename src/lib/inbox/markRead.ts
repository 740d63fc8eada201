import { showToast } from "../actions/toast";
import { act } from "../backend/act";
import { toFailure } from "../backend/failure";

/** Marks one item read, or without an id all of them. */
export async function markRead(id?: string): Promise<void> {
  await act((client) =>
    client
      .from("notifications")
      .update({ read: true })
      .match({ read: false, ...(id && { id }) }),
  );
}

/**
 * Marks notification `id` as read, and shows a failure as a toast. It does not use `useAction`,
 * because its calls can overlap and can finish after the inbox screen has unmounted.
 */
export async function markReadInBackground(id: string): Promise<void> {
  try {
    await markRead(id);
  } catch (error) {
    const failure = toFailure(error);
    showToast(failure.message, {
      retry: failure.worthRetrying ? () => void markReadInBackground(id) : undefined,
    });
  }
}
