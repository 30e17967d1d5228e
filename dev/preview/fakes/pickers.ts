import type { PickedFile, Pickers } from 'cabas-mobile/src/adapters/types';

function chooseFile(mimeTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = mimeTypes.join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, uri: URL.createObjectURL(file), part: file } : null);
    };
    input.click();
  });
}

export const pickers: Pickers = {
  pickPhoto: () => chooseFile(['image/*']),
  pickDocument: chooseFile,
};
