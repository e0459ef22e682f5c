import { Argument, Command, InvalidArgumentError } from "commander";
import { z } from "zod";
import { readDatabaseUrl } from "../config.ts";
import { createDatabase, createPool } from "../db/database.ts";
import { assertDatabaseMigrated } from "../db/migrateDatabase.ts";
import { ImportLog } from "../features/imports/importLog.ts";
import { IMPORT_FORMATS, runImport, type ImportFormat } from "../features/imports/runImport.ts";
import { loadBundledGazetteer } from "../features/places/loadBundledGazetteer.ts";
import { createLogger } from "../logger.ts";
import { getUkDate } from "../time/ukCalendar.ts";
import { runCommand } from "./runCommand.ts";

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
  await assertDatabaseMigrated(databaseUrl);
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
    throw new Error(`Nothing was imported. ${(error as Error).message}`, { cause: error });
  } finally {
    await db.destroy();
  }
}

const command = new Command("npm run import --")
  .description("Imports practices or places into the database at DATABASE_URL.")
  .addArgument(new Argument("<format>", "the kind of file").choices(IMPORT_FORMATS))
  .argument("<file...>", "plain, .gz or .zip")
  .option("--date <YYYY-MM-DD>", "the date on which NHS files were downloaded", parseDateOption)
  .option("--allow-shrink", "accept a file that looks truncated", false)
  .action(importFiles);

await runCommand(() => command.parseAsync());
