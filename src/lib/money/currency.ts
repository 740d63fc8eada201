import { data as iso4217 } from "currency-codes";

const DECIMALS = new Map(iso4217.map(({ code, digits }) => [code, digits]));

/** From ISO 4217, which the ledger follows. Intl differs for HUF, IDR, COP and IQD. */
export function decimalsOf(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

/** An unsigned amount's whole and fractional digits, cut as text so that no float is involved. */
export function splitAmount(minor: number, currency: string): [whole: string, fraction: string] {
  const decimals = decimalsOf(currency);
  const digits = String(Math.abs(minor)).padStart(decimals + 1, "0");
  return [digits.slice(0, digits.length - decimals), digits.slice(digits.length - decimals)];
}

/** Such as 2345.60 or -2345,60: no symbol and no grouping. */
export function plainAmount(minor: number, currency: string, decimal = "."): string {
  return (minor < 0 ? "-" : "") + splitAmount(minor, currency).filter(Boolean).join(decimal);
}
