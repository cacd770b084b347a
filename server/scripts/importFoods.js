import { ConfigurationError } from '../src/config.js';
import { importProducts } from '../src/modules/foods/open-food-facts/importProducts.js';
import { readLines } from '../src/modules/foods/open-food-facts/readLines.js';
import { runDatabaseCommand } from '../src/runCommand.js';

const FILE_ERROR_PATTERN = /^(ENOENT|EACCES|EISDIR|Z_\w+)$/;
const [dumpPath] = process.argv.slice(2);

function printProgress({ lineCount, importedCount }) {
  console.error(`Read ${lineCount} rows, imported ${importedCount}`);
}

function printReport({ lineCount, importedCount, skippedCounts }) {
  console.log(`Imported ${importedCount} of ${lineCount} rows.`);
  for (const [reason, count] of Object.entries(skippedCounts)) {
    console.log(`Skipped ${count}: ${reason}`);
  }
}

await runDatabaseCommand(async (database) => {
  if (!dumpPath) throw new ConfigurationError('Usage: npm run import-foods -- DUMP.jsonl[.gz]');
  try {
    printReport(await importProducts(database, readLines(dumpPath), printProgress));
  } catch (error) {
    if (!FILE_ERROR_PATTERN.test(error.code)) throw error;
    throw new ConfigurationError(`Cannot read ${dumpPath}: ${error.message}`);
  }
});
