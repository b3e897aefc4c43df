import type {FileExchange} from '../../src/types/dependencies';

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

function pickFile(accept: string): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** A download stands in for the share sheet. */
export const browserFiles: FileExchange = {
  async pickSpreadsheet() {
    const file = await pickFile('.xlsx,.xls,.csv');
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      byteCount: file.size,
      appendTo: (form, fieldName) => form.append(fieldName, file),
    };
  },
  async shareFile({name, mimeType, bytes}) {
    downloadUrl(URL.createObjectURL(new Blob([bytes], {type: mimeType})), name);
  },
  async shareText(text) {
    downloadUrl(URL.createObjectURL(new Blob([text])), 'message.txt');
  },
  async shareViewImage(view, name) {
    const {captureRef} = await import('react-native-view-shot');
    downloadUrl(await captureRef(view, {result: 'data-uri'}), `${name}.png`);
  },
};
