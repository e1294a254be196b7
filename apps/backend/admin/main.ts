import { runEntryPoint } from "../command";
import { withConfiguredDatabase } from "../config";
import { adminProgram } from "./adminProgram";

const program = adminProgram(async (job) => {
  const lines = await withConfiguredDatabase(job);
  console.log(lines.join("\n"));
});

await runEntryPoint(() => program.parseAsync());
