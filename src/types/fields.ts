import { z } from "zod";

/** An instant: ISO text from the server, epoch milliseconds everywhere on the phone. */
export const instant = z.union([z.int(), z.string().transform(Date.parse).pipe(z.int())]);

/** Money in the currency's minor units. */
export const minor = z.int().nonnegative();
