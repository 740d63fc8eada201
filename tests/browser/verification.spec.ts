import { office, service } from "../support/backend";
import { expect, faults, test } from "./phone";
import { signInUnverifiedHolder } from "./steps";

let holder;
test.beforeEach(async ({ phone, context }) => {
  await context.grantPermissions(["camera"]);
  holder = await signInUnverifiedHolder(phone);
  await phone.tap("Open verification");
});

/** The size of a stored picture, and how many of its pixels are dark, white and see-through. */
async function inspect(page, name) {
  const { data } = await service.storage.from("verification").download(`${holder.id}/${name}`);
  return page.evaluate(
    async (base64) => {
      const image = await createImageBitmap(await (await fetch(`data:;base64,${base64}`)).blob());
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext("2d");
      context.drawImage(image, 0, 0);
      const pixels = context.getImageData(0, 0, width, height).data;
      const share = (channel, test) =>
        pixels.filter((value, i) => i % 4 === channel && test(value)).length / (width * height);
      return {
        width,
        height,
        dark: share(0, (v) => v < 60),
        white: share(0, (v) => v === 255),
        clear: share(3, (v) => v < 255),
      };
    },
    Buffer.from(await data.arrayBuffer()).toString("base64"),
  );
}

test("a signature needs 20 points, and is stored as dark strokes on opaque white", async ({
  phone,
  page,
}) => {
  await phone.part("step signature").click();
  await phone.sign(19);
  await phone.sees("Draw your whole signature");
  await expect(phone.button("Confirm")).toBeDisabled();
  await phone.tap("Clear");
  await phone.sign(20);
  await phone.tap("Confirm");
  await expect(phone.part("step signature")).toContainText("Submitted");
  const { dark, white, clear } = await inspect(page, "signature.png");
  expect([dark > 0.002, white > 0.9, clear]).toEqual([true, true, 0]);
});

test("an upload is tried four times, and a rejected selfie can be taken again", async ({
  phone,
  page,
}) => {
  let tries = 0;
  await page.route("**/selfie.jpg", (route) => faults.status(500)(route, tries++));
  await phone.part("step selfie").click();
  await phone.tap("Take photo");
  await phone.tap("Confirm");
  await phone.sees("Upload failed, try again");
  expect([tries, (await holder.account()).verification_state]).toEqual([4, "not_started"]);

  await page.unrouteAll();
  await phone.tap("Confirm");
  await expect(phone.part("step selfie")).toContainText("Submitted");
  expect(await inspect(page, "selfie.jpg")).toMatchObject({ width: 810, height: 1080 });

  await office("office_review_step", {
    p_account_id: holder.id,
    p_kind: "selfie",
    p_state: "rejected",
    p_note: "Too dark",
  });
  await phone.revisit();
  await phone.tap(/Too dark/);
  await phone.tap("Take photo");
  await phone.tap("Confirm");
  await expect(phone.part("step selfie")).toContainText("Submitted");
});
