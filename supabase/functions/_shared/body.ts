import { z } from "./deps.ts";
import { Refusal } from "./refusal.ts";
import { MAX_TEXT_LENGTH } from "./rules/limits.ts";

const MAX_BODY_BYTES = 16 * 1024;

/** One line of a person's text, with its spacing tidied. */
export const shortText = z
  .string()
  .overwrite((text) =>
    text
      .toWellFormed()
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim(),
  )
  .min(1, "is required")
  .max(MAX_TEXT_LENGTH, `can have up to ${MAX_TEXT_LENGTH} characters`);

function limitSize(): TransformStream<Uint8Array, Uint8Array> {
  let size = 0;
  return new TransformStream({
    transform(chunk, controller): void {
      size += chunk.length;
      if (size > MAX_BODY_BYTES) throw new Refusal("body_too_large");
      controller.enqueue(chunk);
    },
  });
}

export async function readBody<Body>(request: Request, schema: z.ZodType<Body>): Promise<Body> {
  const json: unknown = await new Response(request.body?.pipeThrough(limitSize()))
    .json()
    .catch((error: unknown) => {
      if (error instanceof Refusal) throw error;
      throw new Refusal("invalid_request", { message: "The body must be JSON" });
    });
  const parsed = schema.safeParse(json);
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(
    ({ path, message }) => `${path.join(".") || "body"}: ${message}`,
  );
  throw new Refusal("invalid_request", { message: faults.join("; ") });
}
