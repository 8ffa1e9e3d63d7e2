import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {StartupError} from '../../backend/src/utils/StartupError.js';

/** Returns `{catalog, contentHash}` for the value of `--catalog`. */
export async function readCatalogFile(fileName) {
  // npm runs a script in the package's root, not where the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileName);
  try {
    const text = new TextDecoder().decode(await readFile(filePath));
    const {products, clients} = JSON.parse(text);
    if (!Array.isArray(products) || !Array.isArray(clients)) {
      throw new Error('"products" and "clients" must be lists');
    }
    const contentHash = createHash('sha256')
      .update(text)
      .digest('hex')
      .slice(0, 8);
    return {catalog: {products, clients}, contentHash};
  } catch (error) {
    throw new StartupError(
      `Cannot use --catalog ${filePath}: ${error.message}`,
    );
  }
}
