import { plainAmount, splitAmount } from "./currency";
import { latinDigits } from "./digits";

/** A phone's region sets its separators apart from its language. */
export type Region = {
  languageTag: string;
  decimalSeparator: string | null;
  digitGroupingSeparator: string | null;
};

/** How one currency is written on one phone. */
export type Money = {
  currency: string;
  decimal: string;
  prefix: string;
  suffix: string;
  format(minor: number): string;
  /** With + or −, unless it is zero. */
  signed(minor: number): string;
  /** As it would be typed. */
  plain(minor: number): string;
};

export function moneyFor(currency: string, region: Region): Money {
  const decimal = latinDigits(region.decimalSeparator ?? ".");
  const group = latinDigits(region.digitGroupingSeparator ?? ",").replace(/\d/, ",");
  const wholeNumbers = new Intl.NumberFormat(region.languageTag);
  // Hermes on iOS has no formatToParts, so the symbol is whatever stands around a formatted 1.
  const one = new Intl.NumberFormat(region.languageTag, {
    style: "currency",
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  }).format(1);
  const [prefix = "", suffix = ""] = latinDigits(one)
    .replace(/[\u200e\u200f\u061c]/g, "")
    .split("1");

  function format(minor: number): string {
    const [whole, fraction] = splitAmount(minor, currency);
    const grouped = latinDigits(wholeNumbers.format(Number(whole))).replace(/\D/g, group);
    return `${minor < 0 ? "−" : ""}${prefix}${grouped}${fraction && decimal + fraction}${suffix}`;
  }

  return {
    currency,
    decimal,
    prefix,
    suffix,
    format,
    signed: (minor) => (minor > 0 ? "+" : "") + format(minor),
    plain: (minor) => plainAmount(minor, currency, decimal),
  };
}

export function masked(money: Money): Money {
  const format = (): string => "••••";
  return { ...money, format, signed: format };
}
