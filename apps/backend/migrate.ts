import { migrateDatabase } from "@jotwren/database/migrate";

import { runCommand } from "./command";
import { withConfiguredDatabase } from "./config";

await runCommand(async () => {
  await withConfiguredDatabase(migrateDatabase);
  console.log("The database is up to date.");
});
