import escapeHtml from "escape-html";

import { colors } from "@/theme";

import type { Overview } from "../cache/overview";
import { useFlags } from "../storage/flags";
import { fullDateTime, timeZoneName } from "../time/format";

export type Line = { label: string; value: string };

const STYLE = `
  @page { margin: 36pt }
  body { margin: 0; color: ${colors.text}; font: 10px/14px Helvetica, Roboto, Arial, sans-serif }
  h1 { margin: 0; color: ${colors.brand}; font-size: 20px; line-height: 26px }
  h2 { margin: 14px 0 4px; color: ${colors.brand}; font-size: 12px }
  header { padding-bottom: 8px; border-bottom: 2px solid ${colors.brand}; font-size: 13px; line-height: 18px }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 3px 6px; border-bottom: 1px solid ${colors.line}; text-align: left; vertical-align: top; overflow-wrap: anywhere }
  th { border-color: ${colors.brand}; white-space: nowrap }
  tr { page-break-inside: avoid }
  tr > :first-child { padding-left: 0; white-space: nowrap }
  tr > :last-child { padding-right: 0 }
  p { color: ${colors.muted} }
  .figure { text-align: right; white-space: nowrap }
  .word { white-space: nowrap }
  .wide { width: 34% }
  .narrow { width: 20% }
  .value { text-align: right; font-weight: 700 }
  .columns { display: flex; gap: 24px }
  .columns > * { flex: 1 }
  .sheet { page-break-before: always }
`;

// Every function here escapes the text it is given. Only `paper` and `columns` take markup.

export function linesBlock(title: string, lines: Line[]): string {
  const rows = lines.map(
    ({ label, value }) => `<tr><td>${escapeHtml(label)}<td class="value">${escapeHtml(value)}`,
  );
  return `<section><h2>${escapeHtml(title)}</h2><table>${rows.join("")}</table></section>`;
}

/** Text wraps only in a wide or a narrow column, and their widths are the same on every page. */
export type Column = { name: string; kind: "wide" | "narrow" | "word" | "figure" };

export function tableBlock(
  title: string,
  heads: Column[],
  rows: string[][],
  { newSheet = false } = {},
): string {
  const cells = (tag: string, texts: string[]): string =>
    `<tr>${texts.map((text, i) => `<${tag} class="${heads[i]?.kind}">${escapeHtml(text)}`).join("")}`;
  const head = cells(
    "th",
    heads.map((column) => column.name),
  );
  return `<section class="${newSheet ? "sheet" : ""}"><h2>${escapeHtml(title)}</h2>
    <table><thead>${head}<tbody>${rows.map((row) => cells("td", row)).join("")}</table></section>`;
}

export const note = (text: string): string => `<p>${escapeHtml(text)}</p>`;
export const columns = (...blocks: string[]): string =>
  `<div class="columns">${blocks.join("")}</div>`;

/** A printable document under the club's name, saying whose it is and how fresh. */
export function paper(
  title: string,
  { club, holder, wallet }: Overview,
  about: Line[],
  blocks: string[],
): string {
  const { lastUpdated } = useFlags.getState();
  const heading = columns(
    linesBlock("Account", [
      { label: "Holder", value: holder.account.full_name },
      { label: "E-mail", value: holder.account.email },
      { label: "Currency", value: wallet.currency },
    ]),
    linesBlock("Document", [
      ...about,
      { label: "Time zone", value: timeZoneName() },
      ...(lastUpdated ? [{ label: "Figures as of", value: fullDateTime(lastUpdated) }] : []),
    ]),
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE}</style>
    <header><h1>${escapeHtml(club.name)}</h1>${escapeHtml(title)}</header>${heading}${blocks.join("")}</html>`;
}
