import dayjs from "dayjs";
import { getCalendars } from "expo-localization";

/** An instant, or a calendar day as YYYY-MM-DD. */
type When = number | string;

const CLOCK = getCalendars()[0].uses24hourClock === false ? "h:mm A" : "HH:mm";

/** The device's zone, in which every day begins and ends. */
export const timeZoneName = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const dayOf = (when: When | Date | dayjs.Dayjs): string => dayjs(when).format("YYYY-MM-DD");
export const clockTime = (when: number): string => dayjs(when).format(CLOCK);
export const fullDate = (when: When): string => dayjs(when).format("D MMM YYYY");
export const fullDateTime = (when: number): string => `${fullDate(when)}, ${clockTime(when)}`;

/** Leaves out the year when it is this one. */
export function shortDate(when: When): string {
  const date = dayjs(when);
  return date.year() === dayjs().year() ? date.format("D MMM") : fullDate(when);
}

export const shortDateTime = (when: number): string => `${shortDate(when)}, ${clockTime(when)}`;

export function dayHeading(day: string, today: string): string {
  if (day === today) return "Today";
  if (day === dayOf(dayjs(today).subtract(1, "day"))) return "Yesterday";
  return `${dayjs(day).format("ddd")} ${shortDate(day)}`;
}
