import { confirmPassword, typedPassword } from "../_shared/confirmPassword.ts";
import { publicClient } from "../_shared/database.ts";
import { z } from "../_shared/deps.ts";
import { Refusal } from "../_shared/refusal.ts";
import { isStrongPassword } from "../_shared/rules/password.ts";
import { serveHolder } from "../_shared/serveHolder.ts";

const schema = z.object({ currentPassword: typedPassword, newPassword: z.string() });

serveHolder(schema, async ({ currentPassword, newPassword }, caller) => {
  if (!isStrongPassword(newPassword)) throw new Refusal("weak_password");
  await confirmPassword(caller, currentPassword);
  if (newPassword === currentPassword) throw new Refusal("same_password");

  // Acts as the caller's own sign-in. Its refresh token stays on the phone.
  const { auth } = publicClient();
  const adopted = await auth.setSession({ access_token: caller.token, refresh_token: "withheld" });
  if (adopted.error) throw adopted.error;

  const { error } = await auth.updateUser({
    password: newPassword,
    current_password: currentPassword,
  });
  if (error?.code === "weak_password")
    throw new Refusal("weak_password", { message: error.message });
  if (error) throw error;

  const ended = await auth.signOut({ scope: "others" });
  if (ended.error) throw ended.error;
});
