import { Argument, Command, InvalidArgumentError } from "commander";
import pg from "pg";
import { z } from "zod";
import { readDatabaseUrl } from "../config.ts";
import { assertDatabaseReachable, createDatabase, createPool } from "../db/database.ts";
import { ImportLog } from "../features/imports/importLog.ts";
import { IMPORT_FORMATS, runImport, type ImportFormat } from "../features/imports/runImport.ts";
import { loadBundledGazetteer } from "../features/places/loadBundledGazetteer.ts";
import { createLogger } from "../logger.ts";
import { getUkDate } from "../time/ukCalendar.ts";
import { runCommand } from "./runCommand.ts";

const UNDEFINED_TABLE_SQLSTATE = "42P01";

interface CommandOptions {
  date?: string;
  allowShrink: boolean;
}

function parseDateOption(value: string): string {
  if (!z.iso.date().safeParse(value).success) throw new InvalidArgumentError("Use YYYY-MM-DD.");
  return value;
}

async function importFiles(
  format: ImportFormat,
  paths: string[],
  options: CommandOptions,
): Promise<void> {
  const databaseUrl = readDatabaseUrl(process.env);
  await assertDatabaseReachable(databaseUrl);
  const db = createDatabase(createPool(databaseUrl, createLogger("warn")));
  try {
    await loadBundledGazetteer(db);
    const { summary } = await runImport(db, format, {
      paths,
      sourceDate: options.date,
      currentDate: getUkDate(new Date()),
      allowsShrink: options.allowShrink,
      log: new ImportLog(console.error),
    });
    console.log(summary);
  } catch (error) {
    const isUnmigrated =
      error instanceof pg.DatabaseError && error.code === UNDEFINED_TABLE_SQLSTATE;
    const cause = isUnmigrated ? 'Run "npm run migrate" first' : (error as Error).message;
    throw new Error(`Nothing was imported. ${cause}`, { cause: error });
  } finally {
    await db.destroy();
  }
}

const command = new Command("npm run import --")
  .description("Imports practices or places into the database at DATABASE_URL.")
  .addArgument(new Argument("<format>", "the kind of file").choices(IMPORT_FORMATS))
  .argument("<file...>", "plain, .gz or .zip")
  .option("--date <YYYY-MM-DD>", "the date on which NHS files were downloaded", parseDateOption)
  .option("--allow-shrink", "accept a file much shorter than its previous edition", false)
  .action(importFiles);

await runCommand(() => command.parseAsync());
