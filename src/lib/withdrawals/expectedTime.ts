const HOUR = 3_600;
const DAY = 24 * HOUR;

export function describePace(medianSeconds: number): string {
  if (medianSeconds < HOUR) return "Recent requests were paid within an hour.";
  const hours = Math.round(medianSeconds / HOUR);
  const [count, unit] = hours < 24 ? [hours, "hour"] : [Math.round(medianSeconds / DAY), "day"];
  return `Recent requests were paid in about ${count} ${unit}${count === 1 ? "" : "s"}.`;
}

export function expectedAt(requestedAt: number, medianSeconds: number): number {
  return requestedAt + Math.max(medianSeconds, HOUR) * 1_000;
}

/** Twice the usual time, and at least three days past it, so that a weekend raises no alarm. */
export function overdueAt(requestedAt: number, medianSeconds: number): number {
  return requestedAt + (medianSeconds + Math.max(medianSeconds, 3 * DAY)) * 1_000;
}
