import { readCode } from "../../dev/backend/mail";
import { sizes } from "../../src/theme";
import { backend, newHolder, PASSWORD, sql } from "../support/backend";
import { expect } from "./phone";

export async function fillRegistration(
  phone,
  {
    email,
    password = PASSWORD,
    confirmation = password,
    fullName = "Noor Lindqvist",
    role = /^Member/,
  },
) {
  await phone.page.goto("/welcome");
  await phone.tap("Create account");
  await phone.field("Full name").fill(fullName);
  await phone.field("E-mail").fill(email);
  await phone.field("Password").fill(password);
  await phone.field("Confirm password").fill(confirmation);
  await phone.radio(role).click();
}

export async function register(phone, details) {
  await fillRegistration(phone, details);
  await phone.tap("Create account");
}

export async function enterCode(phone, email) {
  await phone.sees("We sent a 6-digit code");
  await phone.field("Code").fill(await readCode(backend, email));
  await phone.tap("Verify");
}

export async function wrongCode(email) {
  return (await readCode(backend, email)) === "000000" ? "111111" : "000000";
}

export async function approveSteps(holder) {
  await holder.update({ p_verification_required: true });
  await sql("update verification_steps set state = 'approved' where account_id = $1", holder.id);
}

export async function signInUnverifiedHolder(phone) {
  const holder = await newHolder();
  await holder.update({ p_verification_required: true });
  await phone.signIn(holder);
  return holder;
}

export async function signOut(phone) {
  await phone.tab("Profile");
  await phone.tap("Sign out");
  await phone.tap("Yes, sign out");
  await phone.sees("Create account");
}

/** Navigates from any tab to the screen behind the Security row that `rowName` matches. */
export async function openSecurityScreen(phone, rowName) {
  await phone.tab("Profile");
  await phone.tap("Security");
  await phone.tap(rowName);
}

/** Taps Retry in the toast that shows `expectedMessage`. */
export async function tapToastRetry(phone, expectedMessage) {
  const toast = phone.page.getByRole("alert").filter({ hasText: expectedMessage });
  // A click during the enter animation can miss, so wait until the toast is below the header.
  const readToastTop = async () => (await toast.boundingBox()).y;
  await expect.poll(readToastTop, { intervals: [100] }).toBeGreaterThanOrEqual(sizes.header);
  await toast.getByRole("button", { name: "Retry" }).click();
}

/** Opens what the app just sent to print, and leaves it as a PDF in .cache/screens. */
export async function printedPage(phone, name) {
  const frame = phone.page.locator("iframe[srcdoc]");
  const html = await frame.getAttribute("srcdoc");
  await frame.evaluate((element) => element.remove());
  const paper = await phone.page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ path: `.cache/screens/${name}.pdf` });
  expect(
    pdf.toString("latin1").match(/\/Type \/Page\b/g),
    "no sheet spills onto a second page",
  ).toHaveLength(1 + (await paper.locator(".sheet").count()));
  return paper;
}
