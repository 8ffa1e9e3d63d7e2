function encodeText(text) {
  return new TextEncoder().encode(text);
}

function decodeBase64(text) {
  return Uint8Array.from(atob(text), character => character.charCodeAt(0));
}

function toPickedFile({name, content, size}) {
  const bytes =
    typeof content === 'string'
      ? encodeText(content)
      : Uint8Array.from(content);
  return {name, size: size ?? bytes.length, readBytes: async () => bytes};
}

/** The cache directory, the PDF printer, the file picker and the share sheet. */
export function createFakeFiles({
  deviceState,
  records,
  renderPdf,
  chooseFile,
  onShare,
}) {
  const cacheFiles = new Map();
  const pickedFiles = [];

  function storeFile(fileName, file) {
    const path = `/cache/${fileName}`;
    cacheFiles.set(path, {fileName, ...file});
    return path;
  }

  function recordShare(share) {
    const isCompleted = !deviceState.get().isShareDismissed;
    records.shares.push({...share, isCompleted});
    onShare?.(records.shares.at(-1));
    return isCompleted;
  }

  const pdf = {
    async createFile({html, fileName}) {
      const baseName = fileName.replace(/\.pdf$/i, '');
      return storeFile(`${baseName}.pdf`, {html, bytes: await renderPdf(html)});
    },
  };

  const files = {
    async writeCacheFile({fileName, content, encoding}) {
      const encode = encoding === 'base64' ? decodeBase64 : encodeText;
      return storeFile(fileName, {bytes: encode(content)});
    },
    async pickFile() {
      const file =
        pickedFiles.length > 0 ? pickedFiles.shift() : await chooseFile();
      return file && toPickedFile(file);
    },
  };

  const share = {
    async shareFile({path, mimeType, title}) {
      if (!cacheFiles.has(path)) {
        throw new Error(`path "${path}" is not a file of the cache directory`);
      }
      return recordShare({path, mimeType, title, ...cacheFiles.get(path)});
    },
    shareText: async ({message}) => recordShare({message}),
  };

  /** `file` is `{name, content: text or bytes}`; null closes the picker. */
  function setNextPickedFile(file) {
    pickedFiles.push(file);
  }

  return {adapters: {pdf, files, share}, controls: {setNextPickedFile}};
}
