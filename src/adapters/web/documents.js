import { pickFile } from './pickFile.js';

// A browser reads the URL some time after the click, for example behind a "Save as" dialog.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** @type {import('../contract.js').Documents} */
export const documents = {
  async pickSpreadsheet() {
    const file = await pickFile({ accept: '.csv,.tsv,.txt,.xlsx' });
    return file && { name: file.name, size: file.size, formPart: file };
  },

  async save(blob, fileName) {
    const url = URL.createObjectURL(blob);
    const link = document.createElement('a');
    link.href = url;
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(url), DOWNLOAD_URL_LIFETIME_MS);
  },
};
