import {
  CachesDirectoryPath,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, pick} from '@react-native-documents/picker';

/** Path separators, URL delimiters and characters that Windows rejects in a received file. */
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\t\r\n]/g;

async function writeCacheFile({fileName, content, encoding}) {
  const path = `${CachesDirectoryPath}/${fileName.replace(UNSAFE_FILE_NAME_CHARACTERS, '_')}`;
  await writeFile(path, content, encoding);
  return path;
}

/** Android gives a content:// URI, which is read as is; iOS a percent-encoded file:// URL. */
async function readPickedFile(uri) {
  const path = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
  return fromBase64(await readFile(path, 'base64'));
}

async function pickFile() {
  try {
    // No type filter: providers label CSV and backup files inconsistently.
    const [{uri, name, size}] = await pick();
    const readBytes = () => readPickedFile(uri);
    // Some Android providers report no name or size.
    return {
      name: name ?? '',
      size: size ?? (await readBytes()).length,
      readBytes,
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export const files = {writeCacheFile, pickFile};
