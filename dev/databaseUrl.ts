import { setting } from "./setting";

const LOCAL_DATABASE = "postgres://postgres:postgres@127.0.0.1:5432/jotwren";

export function devDatabaseUrl(): string {
  return setting("DATABASE_URL") ?? LOCAL_DATABASE;
}
