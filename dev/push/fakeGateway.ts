import { type Dispatched, dispatchPushes } from "../../supabase/functions/_shared/push/dispatch";
import type { PushGateway } from "../../supabase/functions/_shared/push/gateway";
import { connect, must, officeOf } from "../backend/connect";
import type { Backend } from "../backend/instance";

export type FakePush = {
  accountId: string;
  tokens: string[];
  title: string;
  body: string;
  targetRef: string | null;
  /** The deep link that a tap on it opens. */
  tapPath: string;
};

/** Stands in for a push vendor, and keeps what it is sent in memory. */
export class FakeGateway implements PushGateway {
  readonly devices = new Map<string, string>();
  readonly sent: FakePush[] = [];
  private readonly backend: Backend;

  constructor(backend: Backend) {
    this.backend = backend;
  }

  async registerDevice(token: string, platform: string): Promise<void> {
    this.devices.set(token, platform);
  }

  async send(
    accountId: string,
    title: string,
    body: string,
    targetRef: string | null,
  ): Promise<void> {
    const client = connect(this.backend, this.backend.secretKey);
    const rows = await must(
      client.from("device_tokens").select("token").eq("account_id", accountId),
    );
    const tapPath = `/open?${new URLSearchParams({ target: targetRef ?? "" })}`;
    this.sent.push({
      accountId,
      tokens: rows.map((row) => row.token),
      title,
      body,
      targetRef,
      tapPath,
    });
  }

  /** Does what the `send-push` webhook does on a hosted project. */
  deliver(): Promise<Dispatched> {
    return dispatchPushes(officeOf(this.backend), this);
  }
}
