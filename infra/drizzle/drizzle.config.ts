import { defineConfig } from "drizzle-kit";

// Paths are from the repository's root, where `npm run db:generate` runs.
export default defineConfig({
  dialect: "postgresql",
  schema: "./infra/drizzle/schema",
  out: "./infra/drizzle/migrations",
});
