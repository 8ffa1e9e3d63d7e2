import {ApiError} from '../utils/ApiError.js';
import {StartupError} from '../utils/StartupError.js';

/** Runs `command`. An expected failure prints its message alone and exits 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    const isExpected =
      error instanceof StartupError || error instanceof ApiError;
    console.error(isExpected ? error.message : error.stack);
    process.exitCode = 1;
  }
}
