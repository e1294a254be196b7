import { serve } from "@hono/node-server";
import { connectDatabase } from "@jotwren/database/connect";

import { devDatabaseUrl } from "./databaseUrl";
import { createDevApi } from "./devApi";

const api = createDevApi(connectDatabase(devDatabaseUrl()));

serve({ fetch: api.fetch, port: Number(process.env.PORT) });
