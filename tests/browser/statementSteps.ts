import { newHolder } from "../support/backend";

export async function openStatement(phone, history) {
  const holder = await newHolder({ history });
  await phone.signIn(holder);
  await phone.tab("Statement");
  return holder;
}

/** Returns the rendered rows from top to bottom. FlashList recycles them, so DOM order is arbitrary. */
export function readRenderedRows(phone) {
  return phone.part("statement list").evaluate((list) => {
    const viewport = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid="statement row"]')]
      .map((row) => {
        const { top, bottom } = row.getBoundingClientRect();
        const isInViewport = bottom > viewport.top && top < viewport.bottom;
        return { top, bottom, isInViewport, text: row.innerText };
      })
      .sort((first, second) => first.top - second.top);
  });
}
