export type PushGateway = {
  /** Called when a phone reports its APNs or FCM token. */
  registerDevice(token: string, platform: string): Promise<void>;
  /**
   * Delivers to the account's rows in `device_tokens`, read at the time of sending, with
   * `targetRef` in the payload's data. Throw to have it tried again.
   */
  send(accountId: string, title: string, body: string, targetRef: string | null): Promise<void>;
};

/** Purser ships with no push vendor. A club that has one returns its gateway here. */
export function clubGateway(): PushGateway | null {
  return null;
}
