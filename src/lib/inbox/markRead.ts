import { hideToast, showToast } from "../actions/toast";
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

/** Calls can overlap and outlive the inbox screen, neither of which `useAction` supports. */
export async function markReadInBackground(id: string): Promise<void> {
  try {
    await markRead(id);
  } catch (error) {
    const failure = toFailure(error);
    showToast(failure.message, {
      retry: failure.worthRetrying ? () => retryMarkRead(id) : undefined,
    });
  }
}

function retryMarkRead(id: string): void {
  hideToast();
  void markReadInBackground(id);
}
