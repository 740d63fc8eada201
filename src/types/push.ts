/** `denied` can be undone only in the system's settings. */
export type PushPermission = "granted" | "askable" | "denied";

export type PushHandlers = {
  onTap(targetRef: string): void;
  onArrival(): void;
  onToken(token: string): void;
};
