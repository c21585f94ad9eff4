import { getFault } from './controls';

function throwOnShareFault() {
  if (getFault('shareFault')) {
    throw new Error('Simulated share failure');
  }
}

function chooseFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function downloadFile({ fileName, mimeType, content }) {
  throwOnShareFault();
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
}

/** The Files service: sharing downloads a file, and picking opens the browser's chooser. */
export const previewFiles = {
  shareFile: async file => downloadFile(file),
  shareText: async content =>
    downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content }),
  async pickTextFile({ maxBytes }) {
    const file = await chooseFile();
    if (file?.size > maxBytes) {
      throw Object.assign(
        new Error(`File size ${file.size} exceeds maxBytes ${maxBytes}`),
        { code: 'tooLarge' },
      );
    }
    return file ? file.text() : null;
  },
  async clearSharedFiles() {},
};
