import {
  errorCodes,
  isKnownType,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import {
  deleteIfExists,
  formatFileUri,
  getCachePath,
  getParentPath,
  parseFileUri,
  prepareDestination,
} from './fileSystem';

/** iOS filters by uniform type identifier, and has none for some MIME aliases. */
function getNativeTypes(mimeTypes) {
  if (Platform.OS === 'android') {
    return mimeTypes;
  }
  return mimeTypes
    .map(value => isKnownType({ kind: 'mimeType', value }).UTType)
    .filter(Boolean);
}

/** keepLocalCopy creates its own directory for each copy, which sign-out would not delete. */
async function moveToStorage(copyUri) {
  const copyPath = parseFileUri(copyUri);
  const cachePath = getCachePath(`picked/${nanoid()}`);
  try {
    await prepareDestination(cachePath);
    await ReactNativeBlobUtil.fs.mv(copyPath, cachePath);
  } finally {
    await deleteIfExists(getParentPath(copyPath));
  }
  return formatFileUri(cachePath);
}

/**
 * Copies the file to the cache directory. An upload needs its length, which an
 * Android cloud provider's stream lacks, and iOS soon deletes its temporary copy.
 */
async function createLocalUri({ uri, size }) {
  // keepLocalCopy fails on an empty file on Android.
  if (size === 0) {
    return uri;
  }
  const [copy] = await keepLocalCopy({
    // The directory is unique, and a provider's file name may contain a slash.
    files: [{ uri, fileName: 'picked-file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  return moveToStorage(copy.localUri);
}

async function readText(uri) {
  const response = await fetch(uri);
  // For invalid UTF-8, Android inserts U+FFFD and iOS resolves to null.
  return (await response.text()) ?? '\ufffd';
}

async function buildPickedFile(pickedFile) {
  const uri = await createLocalUri(pickedFile);
  const name = pickedFile.name ?? 'file';
  const mimeType = pickedFile.type ?? 'application/octet-stream';
  return {
    name,
    mimeType,
    byteCount: pickedFile.size,
    formValue: { uri, name, type: mimeType },
    readText: () => readText(uri),
  };
}

async function pickFile({ mimeTypes }) {
  try {
    const [pickedFile] = await pick({ type: getNativeTypes(mimeTypes) });
    return await buildPickedFile(pickedFile);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** @type {import('../context/ServicesContext').FilePicker} */
export const filePicker = { pickFile };
