import { consultantHistory } from "../../dev/demo/history";
import { entry, move, newEmail, newHolder, office } from "../support/backend";
import { scaleText } from "./largeText";
import { expect, faults, test } from "./phone";
import { createScreenChecker } from "./screenChecker";
import { register } from "./steps";

const SIZES = {
  usual: { viewport: { width: 390, height: 844 } },
  small: { viewport: { width: 320, height: 568 }, extreme: true },
  "large-text": { viewport: { width: 320, height: 568 }, extreme: true, textScale: 2 },
};

for (const [size, { viewport, extreme, textScale }] of Object.entries(SIZES)) {
  test.describe(`${size} phone`, () => {
    test.use({ viewport });
    if (textScale) test.beforeEach(({ page }) => page.addInitScript(scaleText, textScale));

    async function consultant() {
      const fullName = extreme
        ? "Maria Antonieta Wolfeschlegelsteinhausen de Albuquerque e Vasconcelos"
        : undefined;
      const holder = await newHolder({
        role: "consultant",
        fullName,
        history: consultantHistory(),
        balance: extreme ? 123_456_789 : 4000,
      });
      if (extreme)
        await holder.post(
          entry("bonus", 98_765_432_100, {
            description: "Long ".repeat(40),
            reference: "X".repeat(60),
          }),
        );
      await office("office_set_recognition", {
        p_account_id: holder.id,
        p_tier: "gold",
        p_points: 3420,
        p_next_tier_points: 5000,
      });
      return holder;
    }

    test("sign-in and password reset screens", async ({ phone, page }) => {
      const checkScreen = createScreenChecker(phone, size);
      await page.goto("/");
      await checkScreen("welcome", "Create account");
      await phone.tap("Sign in");
      await checkScreen("sign-in", "Forgot password");
      await phone.tap("Forgot password");
      // Navigation is asynchronous, and Sign in has an E-mail field too.
      await expect(phone.heading("Forgot password")).toBeVisible();
      await phone.field("E-mail").fill(newEmail());
      await checkScreen("forgot-password", "Send code");
      await phone.tap("Send code");
      await checkScreen("reset-password", "New password");
    });

    test("registration screens", async ({ phone }) => {
      const checkScreen = createScreenChecker(phone, size);
      await register(phone, { email: "not an address", password: "short", confirmation: "other" });
      await checkScreen("register", "Passwords do not match");
      await register(phone, { email: newEmail() });
      await checkScreen("verify-email", "Resend in");
    });

    test("portfolio screens", async ({ phone }) => {
      const checkScreen = createScreenChecker(phone, size);
      const holder = await consultant();
      await move(await holder.withdraw(30000), "under_review");
      await phone.signIn(holder);
      await checkScreen("home", "on its way");
      await phone.tap("Hide amounts");
      await checkScreen("home-hidden", "••••");
      await phone.tab("Statement");
      await checkScreen("statement", "Closing balance");
      await phone.scroll("statement list", 420);
      await checkScreen("statement-rows", "Opening commission");
      await phone
        .part("statement row")
        .nth(extreme ? 2 : 1)
        .click();
      await checkScreen("transaction", "Resulting balance");
      await phone.tap("Back");
      await phone.tap("Filters");
      await phone.radio("Last month").click();
      await checkScreen("filters", "Show results");
      await phone.tap("Show results");
      await phone.tap("Show breakdown");
      await checkScreen("statement-month", "Earned");
      await phone.tap("Export");
      await checkScreen("export", "CSV spreadsheet");
      await phone.tap("Close");
      await phone.field("Search").fill("commission");
      await checkScreen("statement-search", "1 transaction found");
      await phone.field("Search").fill("nothing like this");
      await phone.setOffline(true);
      await checkScreen("statement-no-match-offline", "Nothing matches");
    });

    test("withdrawal screens", async ({ phone, page }) => {
      const checkScreen = createScreenChecker(phone, size);
      const holder = await consultant();
      const [paid, rejected] = [await holder.withdraw(45000), await holder.withdraw(25000)];
      await move(paid, "under_review");
      await move(paid, "paid", { p_payout_reference: "E2E-48271903" });
      await move(rejected, "rejected");
      await phone.signIn(holder);
      await phone.tap("Withdraw");
      await checkScreen("form-empty", "Net amount");
      await phone.field("Amount").fill(extreme ? "1,234,567.89" : "120.00");
      await checkScreen("form", "Net amount");
      await phone.tap("Back");
      await checkScreen("discard-prompt", "Discard what you entered?");
      await phone.tap("Keep editing");
      await phone.tap(/E-mail ·/);
      await checkScreen("choose-destination", "Choose a destination");
      await phone.tap("Add a destination");
      await checkScreen("add-destination", "Bank key type");
      await page.goto("/home");
      await phone.draft(extreme ? "1,234,567.89" : "120.00");
      await checkScreen("confirm", "Confirm withdrawal");
      await page.route("**/create-withdrawal", faults.lostRequest, { times: 1 });
      await phone.tap("Confirm withdrawal");
      await checkScreen("confirm-unanswered", "safe to send again");
      await phone.tap("Send again");
      await checkScreen("withdrawal-requested", "In your statement");
      await phone.tap("Cancel request");
      await checkScreen("cancel", "Keep the request");
      await page.goto(`/withdrawals/${paid}`);
      await checkScreen("withdrawal-paid", "In your statement");
      await page.goto(`/withdrawals/${rejected}`);
      await checkScreen("withdrawal-rejected", "In your statement");
      await page.goto(`/withdrawals/${holder.id}`);
      await checkScreen("withdrawal-unknown", "Couldn’t find");
      await page.goto("/withdrawals");
      await checkScreen("withdrawals", "$450.00");
    });

    test("account screens", async ({ phone, page, context }) => {
      const checkScreen = createScreenChecker(phone, size);
      const holder = await consultant();
      await holder.update({ p_verification_required: true });
      await phone.signIn(holder);
      await checkScreen("home-unverified", "Latest transactions");
      for (const [path, text] of Object.entries({
        profile: "Your details",
        notifications: "Verification needed",
        recognition: "Your tier",
        destinations: "E-mail ·",
        security: "Active sessions",
        "security/password": "Current password",
        "security/sessions": "This device",
        "security/close": "Ask to close",
        verification: "Accept terms",
        "verification/terms": "Version",
        "verification/signature": "Sign in the box",
        "verification/selfie": "Open settings",
      })) {
        await page.goto(`/${path}`);
        await checkScreen(path.replace("/", "-"), text);
      }
      await context.grantPermissions(["camera"]);
      await page.reload();
      await expect(phone.button("Take photo")).toBeEnabled();
      await checkScreen("selfie-camera", "Fit your face");
      await phone.tap("Take photo");
      await checkScreen("selfie-review", "Retake");
    });

    test("empty and failed screens", async ({ phone, page }) => {
      const checkScreen = createScreenChecker(phone, size);
      const holder = await newHolder();
      await page.route("**/rpc/sync", faults.status(500));
      const signedIn = phone.signIn(holder);
      await checkScreen("first-load-failed", "Couldn’t load your account");
      await page.unrouteAll();
      await phone.tap("Retry");
      await signedIn;
      await checkScreen("home-empty", "No transactions yet");
      await phone.tab("Statement");
      await checkScreen("statement-empty", "No transactions yet");
      await phone.tap("Notifications");
      await checkScreen("notifications-empty", "Nothing here");
      await phone.tap("Back");
      await holder.update({ p_state: "suspended" });
      await phone.tab("Withdrawals");
      await phone.revisit();
      await checkScreen("withdrawals-empty-suspended", "Account suspended");
    });
  });
}
