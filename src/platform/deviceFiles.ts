import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import type {FileExchange} from '../types/dependencies';
import {sanitizeFileName} from './sanitizeFileName';

/** Android's FileProvider exposes only this directory: see res/xml/share_download_paths.xml. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

/** The server detects the format from the content, but Android refuses a part without a type. */
const UPLOAD_PART = {name: 'spreadsheet', type: 'application/octet-stream'};

export const deviceFiles: FileExchange = {
  async pickSpreadsheet() {
    const file = await openSpreadsheetPicker();
    if (!file) {
      return null;
    }
    const uri = await copyToCache(file.uri);
    return {
      name: file.name ?? UPLOAD_PART.name,
      byteCount: file.size,
      appendTo: (form, fieldName) =>
        form.append(fieldName, {...UPLOAD_PART, uri}),
    };
  },
  async shareFile({name, mimeType, bytes}) {
    await shareBase64(name, mimeType, Buffer.from(bytes).toString('base64'));
  },
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareViewImage(view, name) {
    // Without useRenderInContext, iOS captures a tall view as a blank image.
    const base64 = await captureRef(view, {
      format: 'png',
      result: 'base64',
      useRenderInContext: true,
    });
    await shareBase64(`${name}.png`, 'image/png', base64);
  },
};

async function openSpreadsheetPicker(): Promise<DocumentPickerResponse | null> {
  try {
    const [file] = await pick({
      type: [types.xlsx, types.xls, types.csv].flat(),
    });
    return file;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Access to a picked file is temporary, and an import uploads it again after the preview. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: UPLOAD_PART.name}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy uri=${uri}: ${copy.copyError}`);
  }
  return copy.localUri;
}

/** Leaves the file in the cache, because the receiving app may read it after this resolves. */
async function shareBase64(
  name: string,
  mimeType: string,
  base64: string,
): Promise<void> {
  const fileName = sanitizeFileName(name);
  await mkdir(SHARE_DIRECTORY);
  await writeFile(`${SHARE_DIRECTORY}/${fileName}`, base64, 'base64');
  await Share.open({
    url: `file://${encodeURI(SHARE_DIRECTORY)}/${encodeURIComponent(fileName)}`,
    type: mimeType,
    failOnCancel: false,
  });
}
