import pRetry from "p-retry";
import { z } from "zod";

import { MAX_UPLOAD_BYTES } from "@rules/limits";
import { UPLOAD_FILES, type UploadKind } from "@rules/vocabulary";

import { actThrough } from "../backend/act";
import { callServer } from "../backend/callServer";
import { Failure, refusal } from "../backend/failure";
import { currentSignIn } from "../auth/signInState";
import { readCache } from "../cache/database";
import { readStanding } from "../cache/overview";
import { syncNow } from "../sync/syncNow";

function upload(kind: UploadKind, bytes: ArrayBuffer): Promise<unknown> {
  const { name, contentType } = UPLOAD_FILES[kind];
  return callServer(async (client, accountId) => {
    const reply = await client.storage
      .from("verification")
      .upload(`${accountId}/${name}`, bytes, { contentType, upsert: true });
    return { ...reply, status: reply.error ? (reply.error.status ?? 0) : 200 };
  }, z.unknown());
}

/** Uploads a step's file, with three retries, and hands the step to the club. */
export async function submitStep(kind: UploadKind, bytes: ArrayBuffer): Promise<void> {
  if (bytes.byteLength >= MAX_UPLOAD_BYTES) {
    throw new Failure("refused", { message: "The picture is larger than 2 MB. Take another" });
  }
  const { signal } = currentSignIn().over;
  try {
    await pRetry(() => upload(kind, bytes), { retries: 3, minTimeout: 400, signal });
  } catch {
    // Storage does not say why it refused. A sync shows an ended sign-in, a suspension, or that
    // an earlier try, whose reply was lost, has already locked the file.
    await syncNow();
    const step = (await readCache(readStanding))?.holder.steps.find((each) => each.kind === kind);
    if (signal.aborted) throw new Failure("ended");
    if (step?.state === "submitted" || step?.state === "approved") return;
    throw refusal("upload_failed");
  }
  await actThrough("submit-verification", { kind });
}
