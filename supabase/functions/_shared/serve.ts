import { corsHeaders } from "./deps.ts";
import { Refusal } from "./refusal.ts";
import { REFUSALS } from "./rules/refusals.ts";

const headers = { ...corsHeaders, "Access-Control-Max-Age": "7200" };

/** Serves a JSON function: CORS, refusals as 4xx, and anything else as a 500 that reveals nothing. */
export function serve(handle: (request: Request) => Promise<unknown>): void {
  Deno.serve(async (request: Request): Promise<Response> => {
    if (request.method === "OPTIONS") return new Response(null, { status: 204, headers });
    try {
      if (request.method !== "POST") throw new Refusal("invalid_request", { message: "Use POST" });
      return Response.json((await handle(request)) || {}, { headers });
    } catch (error) {
      if (error instanceof Refusal) {
        const { code, message, extra } = error;
        return Response.json(
          { code, message, ...extra },
          { status: REFUSALS[code].status, headers },
        );
      }
      console.error(error);
      const body = { code: "server_error", message: "Something went wrong on our side" };
      return Response.json(body, { status: 500, headers });
    }
  });
}
