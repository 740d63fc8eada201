import { readCode } from "../../../dev/backend/mail";
import { submitSignIn } from "../../../dev/browser";
import { backend, newEmail, newHolder, PASSWORD, sql } from "../../support/backend";
import { expect } from "../phone";
import { enterCode, fillRegistration, register } from "../steps";

const NEW_PASSWORD = "Lighthouse-9";
const RESEND_COOLDOWN_MS = 60_000;

const expectHome = (phone) => phone.sees("No transactions yet");

async function fillSignInForm(phone) {
  const { email } = await newHolder();
  await phone.page.goto("/sign-in");
  await phone.field("E-mail").fill(email);
  await phone.field("Password").fill(PASSWORD);
  return email;
}

async function fillRegistrationForm(phone) {
  const email = newEmail();
  await fillRegistration(phone, { email });
  return email;
}

async function fillVerificationForm(phone) {
  const email = newEmail();
  await register(phone, { email });
  await phone.sees("We sent a 6-digit code");
  await phone.field("Code").fill(await readCode(backend, email));
  return email;
}

async function fillForgotPasswordForm(phone) {
  const { email } = await newHolder();
  await phone.page.goto("/forgot-password");
  await phone.field("E-mail").fill(email);
  return email;
}

async function fillPasswordResetForm(phone, email) {
  await phone.field("New password").fill(NEW_PASSWORD);
  await phone.field("Code").fill(await readCode(backend, email));
}

async function expireResendCooldown(phone, email) {
  await sql(
    `update auth.users set confirmation_sent_at = confirmation_sent_at - interval '1 minute',
       recovery_sent_at = recovery_sent_at - interval '1 minute' where email = $1`,
    email,
  );
  await phone.page.clock.fastForward(RESEND_COOLDOWN_MS);
}

async function expectLatestCodeToSignIn(phone, email) {
  await phone.sees("Resend in");
  await enterCode(phone, email);
  await expectHome(phone);
}

async function expectLatestCodeToResetPassword(phone, email) {
  await phone.sees("Resend in");
  await fillPasswordResetForm(phone, email);
  await phone.tap("Set new password");
  await expectHome(phone);
}

/** The password is not stored, so Verify e-mail asks for it again after a restart. */
async function expectVerificationToResume(phone, email) {
  await phone.field("Password").fill(PASSWORD);
  await enterCode(phone, email);
  await expectHome(phone);
}

export const RESET_PASSWORD = {
  name: "reset the password",
  urlPattern: /auth\/v1\/user/,
  fillForm: async (phone) => {
    const email = await fillForgotPasswordForm(phone);
    await phone.tap("Send code");
    await fillPasswordResetForm(phone, email);
    return email;
  },
  submit: (phone) => phone.tap("Set new password"),
  expectResult: expectHome,
  expectRecoveryAfterRestart: async (phone, email) => {
    await expireResendCooldown(phone, email);
    await phone.tap("Resend");
    await phone.sees("A new code is on its way");
    await expectLatestCodeToResetPassword(phone, email);
  },
};

/**
 * Each request that a signed-out user can make. `fillForm` returns the account's e-mail address.
 * `expectRecoveryAfterRestart` starts from the first screen after the restart.
 */
export const SIGNED_OUT_ACTIONS = [
  {
    name: "sign in",
    urlPattern: /grant_type=password/,
    fillForm: fillSignInForm,
    submit: (phone) => phone.tap("Sign in"),
    expectResult: expectHome,
    expectRecoveryAfterRestart: async (phone, email) => {
      await phone.tap("Sign in");
      await submitSignIn(phone.page, email);
      await expectHome(phone);
    },
  },
  {
    name: "register",
    urlPattern: /auth\/v1\/signup/,
    fillForm: fillRegistrationForm,
    submit: (phone) => phone.tap("Create account"),
    expectResult: expectLatestCodeToSignIn,
    expectRecoveryAfterRestart: async (phone, email) => {
      await phone.tap("Sign in");
      await submitSignIn(phone.page, email);
      await expectLatestCodeToSignIn(phone, email);
    },
  },
  {
    name: "verify the e-mail address",
    urlPattern: /auth\/v1\/verify/,
    fillForm: fillVerificationForm,
    submit: (phone) => phone.tap("Verify"),
    expectResult: expectHome,
    expectRecoveryAfterRestart: expectVerificationToResume,
  },
  {
    name: "finish registration after the code is consumed",
    urlPattern: "**/finish-registration",
    fillForm: fillVerificationForm,
    submit: (phone) => phone.tap("Verify"),
    expectResult: expectHome,
    expectRecoveryAfterRestart: expectVerificationToResume,
  },
  {
    name: "resend the code",
    urlPattern: /auth\/v1\/resend/,
    fillForm: async (phone) => {
      const email = await fillVerificationForm(phone);
      await expireResendCooldown(phone, email);
      return email;
    },
    submit: (phone) => phone.tap("Resend"),
    expectResult: async (phone, email) => {
      await expect(phone.field("Code")).toBeEmpty();
      await expectLatestCodeToSignIn(phone, email);
    },
    expectRecoveryAfterRestart: expectVerificationToResume,
  },
  {
    name: "request a password reset",
    urlPattern: /auth\/v1\/recover/,
    fillForm: fillForgotPasswordForm,
    submit: (phone) => phone.tap("Send code"),
    expectResult: expectLatestCodeToResetPassword,
    expectRecoveryAfterRestart: async (phone, email) => {
      await phone.tap("Sign in");
      await phone.field("E-mail").fill(email);
      await phone.tap("Forgot password");
      await phone.tap("Send code");
      await expectLatestCodeToResetPassword(phone, email);
    },
  },
  RESET_PASSWORD,
];
