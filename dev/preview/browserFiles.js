/** Opens the browser's file dialog. Returns `{name, content}`, or null. */
export async function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const [file] = input.files;
  return file
    ? {name: file.name, content: new Uint8Array(await file.arrayBuffer())}
    : null;
}

export function downloadFile({fileName, mimeType, bytes}) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
  link.download = fileName;
  link.click();
}
