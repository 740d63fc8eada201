import { serveWeb } from "../../dev/serveWeb";
import { publishTerms } from "../support/backend";

export default async function setup() {
  process.env.PLAYWRIGHT_TEST_BASE_URL = await serveWeb(".cache/web-test");
  // Terms published while a test runs would come before its holder's Home.
  await publishTerms();
}
