import { moneyFor } from "@/lib/money/money";

/** A currency on a phone whose language and region may differ. */
export function money(currency, languageTag = "en-US", regionTag = languageTag) {
  const parts = new Intl.NumberFormat(regionTag).formatToParts(1234567.5);
  const mark = (type) => parts.find((part) => part.type === type).value;
  return moneyFor(currency, {
    languageTag,
    decimalSeparator: mark("decimal"),
    digitGroupingSeparator: mark("group"),
  });
}
