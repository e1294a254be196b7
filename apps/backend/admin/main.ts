import { runCommand } from "../command";
import { withConfiguredDatabase } from "../config";
import { adminProgram } from "./adminProgram";

const program = adminProgram(async (job) => {
  const lines = await withConfiguredDatabase(job);
  console.log(lines.join("\n"));
});

await runCommand(() => program.parseAsync());
