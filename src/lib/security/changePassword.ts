import { actThrough } from "../backend/act";
import { ignoring, toFailure } from "../backend/failure";

type Change = { currentPassword: string; newPassword: string };

/** `unanswered` collects the new passwords whose call got no answer. Pass the same set for each try. */
export async function changePassword(change: Change, unanswered: Set<string>): Promise<void> {
  const { newPassword } = change;
  try {
    await actThrough("change-password", change);
  } catch (error) {
    const failure = toFailure(error);
    if (failure.worthRetrying) unanswered.add(newPassword);
    if (failure.code !== "wrong_password" || !unanswered.has(newPassword)) throw failure;
    // If that call went through, the new password is the current one, and the server says so.
    await actThrough("change-password", { currentPassword: newPassword, newPassword }).catch(
      ignoring("same_password"),
    );
    await actThrough("end-sessions", { allOthers: true });
  }
}
