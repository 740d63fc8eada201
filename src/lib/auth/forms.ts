import { z } from "zod";

import { MAX_TEXT_LENGTH } from "@rules/limits";
import { isStrongPassword } from "@rules/password";
import { REFUSALS } from "@rules/refusals";
import { ROLES } from "@rules/vocabulary";

import { latinDigits } from "../money/digits";

export const nameField = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, " ").trim())
  .min(1, "Enter the full name")
  .max(MAX_TEXT_LENGTH, `A name can have up to ${MAX_TEXT_LENGTH} characters`);

const email = z.string().trim().toLowerCase().pipe(z.email("Enter a valid e-mail address"));
const knownPassword = z.string().min(1, "Enter your password");
const newPassword = z.string().refine(isStrongPassword, REFUSALS.weak_password.message);
const code = z
  .string()
  .overwrite((typed) => latinDigits(typed).replace(/\D/g, ""))
  .length(6, "Enter the 6 digits from the e-mail");

export const signInForm = z.object({ email, password: knownPassword });
export const emailForm = z.object({ email });
export const passwordForm = z.object({ password: knownPassword });
export const codeForm = z.object({ code, password: newPassword });
export const changePasswordForm = z.object({ currentPassword: knownPassword, newPassword });

export const registerForm = z
  .object({
    fullName: nameField,
    email,
    password: newPassword,
    confirmation: z.string(),
    role: z.enum(ROLES),
  })
  .refine((form) => form.password === form.confirmation, {
    path: ["confirmation"],
    message: "Passwords do not match",
    when: () => true,
  });
export type Registration = z.output<typeof registerForm>;
