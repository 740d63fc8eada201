import { isStrongPassword } from "@rules/password";

import { callAuth } from "../backend/callAuth";
import { memorySlot, openClient } from "../backend/client";
import { Failure, toFailure } from "../backend/failure";
import { saveFlags } from "../storage/flags";
import { requestCode } from "./awaitedCode";
import { beginSignIn, savedAccountId, savedSession } from "./signInState";
import { forgetHolder } from "./signOut";
import { typedPassword } from "./typedPassword";

export async function signIn(email: string, password: string): Promise<void> {
  const slot = memorySlot();
  const { auth } = openClient(slot);
  const { user } = await callAuth(auth.signInWithPassword({ email, password }));
  await forgetHolder();
  try {
    await savedSession.write((await slot.read()) ?? "");
    await savedAccountId.write(user.id);
  } catch {
    await auth.signOut({ scope: "local" });
    throw new Failure("refused", {
      message: "This phone’s secure storage is not working. Restart the phone and try again",
    });
  }
  typedPassword.current = null;
  beginSignIn(user.id);
  await saveFlags({ awaitedCode: null });
}

/** An account whose e-mail is not verified yet is sent a code instead. */
export async function signInOrVerify(
  email: string,
  password: string,
): Promise<"unverified" | void> {
  try {
    await signIn(email, password);
  } catch (error) {
    if (toFailure(error).code !== "email_not_confirmed") throw error;
    typedPassword.current = isStrongPassword(password) ? password : null;
    await requestCode("signup", email);
    return "unverified";
  }
}
