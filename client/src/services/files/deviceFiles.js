import {toBase64} from '@exodus/bytes/base64.js';
import {FileError} from './FileError';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** Refuses a `file` of the picker above `maxMegabytes` before reading it. */
export async function readPickedFile(file, maxMegabytes) {
  if (file.size > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new FileError('fileTooLarge', {limit: maxMegabytes});
  }
  return file.readBytes();
}

/** Resolves to false when the user closes the share sheet. */
export async function shareBytes(adapters, {fileName, mimeType, bytes}) {
  const path = await adapters.files.writeCacheFile({
    fileName,
    content: toBase64(bytes),
    encoding: 'base64',
  });
  return adapters.share.shareFile({path, mimeType, title: fileName});
}
