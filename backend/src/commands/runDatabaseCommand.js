import {parseArgs} from 'node:util';
import {createDatabase, migrateDatabase} from '../config/database.js';
import {readDatabaseUrl} from '../config/environment.js';
import {createLogger} from '../config/logger.js';
import {parseInput} from '../utils/ApiError.js';
import {StartupError} from '../utils/StartupError.js';
import {runCommand} from './runCommand.js';

function parseOptions(optionSchema) {
  const options = Object.fromEntries(
    Object.keys(optionSchema.shape).map(name => [name, {type: 'string'}]),
  );
  try {
    return parseInput(optionSchema, parseArgs({options}).values);
  } catch (error) {
    const usage = Object.keys(options).map(name => `--${name} VALUE`);
    throw new StartupError(`${error.message}\nOptions: ${usage.join(' ')}`);
  }
}

/**
 * Parses the command line by `optionSchema`, whose keys are the option names,
 * migrates the database, then runs `command(context, options)`.
 */
export function runDatabaseCommand(optionSchema, command) {
  return runCommand(async () => {
    const options = parseOptions(optionSchema);
    const databaseUrl = readDatabaseUrl(process.env);
    const logger = createLogger({logLevel: 'silent'});
    const database = createDatabase(databaseUrl, logger);
    try {
      await migrateDatabase(database, databaseUrl);
      await command({database, logger}, options);
    } finally {
      await database.destroy();
    }
  });
}
