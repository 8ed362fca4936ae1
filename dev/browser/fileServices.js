import {PAGE_COUNT_HEADER, PDF_ENDPOINT} from './pdfEndpoint.mjs';
import {addPageMargin} from '../../src/services/addPageMargin';

export const documentPicker = {
  pickResume: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.pdf,.docx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({name: file.name, size: file.size, formValue: file});
      };
      input.click();
    }),
};

export const pdf = {
  async renderPdf({html, fileName, marginPoints}) {
    const response = await fetch(PDF_ENDPOINT, {
      method: 'POST',
      headers: {'Content-Type': 'text/html; charset=utf-8'},
      body: addPageMargin(html, marginPoints),
    });
    if (!response.ok) {
      throw new Error(`POST ${PDF_ENDPOINT} returned ${response.status}`);
    }
    return {
      file: new File([await response.blob()], fileName, {type: 'application/pdf'}),
      pageCount: Number(response.headers.get(PAGE_COUNT_HEADER)),
    };
  },
};

function downloadFile(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const sharing = {
  shareFile: async file => downloadFile(file),

  async shareBase64({fileName, mimeType, base64}) {
    const bytes = Uint8Array.from(window.atob(base64), character => character.charCodeAt(0));
    downloadFile(new File([bytes], fileName, {type: mimeType}));
  },

  // A page cannot delete its downloads.
  clearExportedFiles: async () => {},
};
