import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { readFile, stat, unlink } from 'react-native-fs';

import type { DocumentPicker, PickResult } from '../DocumentPicker';

// The picked file's own name can contain characters that react-native-fs parses as URI syntax.
const LOCAL_COPY_NAME = 'document';

export const documentPicker: DocumentPicker = {
  async pickTextFile(maxByteCount): Promise<PickResult> {
    const pickedFile = await pickFile();
    if (!pickedFile) {
      return { status: 'cancelled' };
    }
    const fileName = pickedFile.name ?? 'Unnamed file';
    const text = await readPickedFile(pickedFile, maxByteCount);
    return text === null ? { status: 'tooLarge', fileName } : { status: 'picked', fileName, text };
  },
};

/** Returns null if the user cancels. */
async function pickFile(): Promise<DocumentPickerResponse | null> {
  try {
    // No type filter: mail and chat apps often store JSON as application/octet-stream.
    const [pickedFile] = await pick({ mode: 'import' });
    return pickedFile;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Returns null if the file exceeds `maxByteCount`. */
async function readPickedFile(
  { uri, size }: DocumentPickerResponse,
  maxByteCount: number,
): Promise<string | null> {
  if (size !== null && size > maxByteCount) {
    await deleteImportedCopy(uri);
    return null;
  }
  // keepLocalCopy fails on an empty file on Android.
  if (size === 0) {
    await deleteImportedCopy(uri);
    return '';
  }

  const copyPath = await createLocalCopy(uri);
  try {
    // A document provider does not have to report a size, so the copy is checked too.
    const copy = await stat(copyPath);
    return copy.size > maxByteCount ? null : await readFile(copyPath, 'utf8');
  } finally {
    // keepLocalCopy creates a directory for each call.
    await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

async function createLocalCopy(uri: string): Promise<string> {
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${result.copyError}`);
  }
  return decodeURIComponent(result.localUri);
}

/** On iOS `uri` is a temporary copy, which keepLocalCopy would move. On Android it is the original. */
async function deleteImportedCopy(uri: string): Promise<void> {
  if (Platform.OS === 'ios') {
    await unlink(decodeURIComponent(uri));
  }
}
