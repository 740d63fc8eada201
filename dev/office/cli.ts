import { findBackend } from "../backend/instance";
import { main } from "../shell";
import { officeCommands } from "./commands";

main(async () => {
  const [name, ...words] = process.argv.slice(2).map((word) => word.trim());
  const commands = Object.entries(officeCommands(await findBackend("dev")));
  const [usage, run] = commands.find(([each]) => each.split(" ")[0] === name) ?? [];
  if (!usage || !run) {
    console.log(
      ["The local club's back office: npm run office -- …", ...commands.map(([each]) => each)].join(
        "\n  ",
      ),
    );
    process.exitCode = name ? 1 : 0;
    return;
  }
  if (words.length < usage.split("<").length - 1 || words.length >= usage.split(" ").length) {
    throw new Error(`Usage: npm run office -- ${usage}\nPut quotes around text with spaces.`);
  }

  const result = await run(...words);
  if (!Array.isArray(result)) console.log(result || "Done");
  else if (result.length === 0) console.log("None");
  else console.table(result);
});
