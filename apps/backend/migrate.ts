import { migrateDatabase } from "@jotwren/database/migrate";

import { runEntryPoint } from "./command";
import { withConfiguredDatabase } from "./config";

await runEntryPoint(async () => {
  await withConfiguredDatabase(migrateDatabase);
  console.log("The database is up to date.");
});
