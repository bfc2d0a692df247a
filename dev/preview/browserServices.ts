import type { DocumentPicker } from '../../App/Services/DocumentPicker';
import type { KeyValueStorage } from '../../App/Stores/KeyValueStorage';

export function downloadFile(file: { fileName: string; mimeType: string; text: string }): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([file.text], { type: file.mimeType }));
  link.download = file.fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickTextFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { status: 'tooLarge', fileName: file.name };
    }
    // As on a phone, a byte order mark is kept and invalid UTF-8 rejects.
    const decoder = new TextDecoder('utf-8', { ignoreBOM: true, fatal: true });
    return {
      status: 'picked',
      fileName: file.name,
      text: decoder.decode(await file.arrayBuffer()),
    };
  },
};

export const browserStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
