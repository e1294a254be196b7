import { randomUUID } from "node:crypto";

import { connectDatabase } from "@jotwren/database/connect";
import { migrateDatabase } from "@jotwren/database/migrate";
import postgres from "postgres";

import { devDatabaseUrl } from "../../../dev/databaseUrl";

function urlOf(databaseName: string) {
  const url = new URL(devDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

async function runOnCluster(statement: string) {
  const sql = postgres(urlOf("postgres"), { max: 1 });
  try {
    await sql.unsafe(statement);
  } finally {
    await sql.end();
  }
}

/** A throwaway database with no tables, on the same server as the development one. */
export async function createEmptyDatabase() {
  const name = `jotwren_test_${randomUUID().replaceAll("-", "")}`;
  await runOnCluster(`create database ${name}`);
  const url = urlOf(name);
  const db = connectDatabase(url);

  async function drop() {
    await db.$client.end();
    await runOnCluster(`drop database ${name} with (force)`);
  }
  return { db, url, drop };
}

export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  await migrateDatabase(database.db);
  return database;
}
