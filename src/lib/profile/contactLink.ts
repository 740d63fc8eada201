/** The link that reaches the club's support contact, if it is an address, a number or a page. */
export function contactLink(contact: string | null): string | null {
  const text = contact?.trim() ?? "";
  if (/^https:\/\/\S+$/.test(text)) return text;
  if (/^[^\s@?]+@[^\s@?]+$/.test(text)) return `mailto:${text}`;
  return /^\+?[\d\s().-]{6,}$/.test(text) ? `tel:${text.replace(/[^\d+]/g, "")}` : null;
}
