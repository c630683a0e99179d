import { errorCodes, saveDocuments } from '@react-native-documents/picker';
import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {
  deleteIfExists,
  formatFileUri,
  getCachePath,
  getStoredPath,
  prepareDestination,
} from './fileSystem';

const { fs } = ReactNativeBlobUtil;

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Resolves to the HTTP status. */
async function fetchToFile(url, headers, absolutePath) {
  const client = ReactNativeBlobUtil.config({ path: absolutePath });
  const task = client.fetch('GET', url, headers);
  // On Android, the library's timeout option covers only the connection phase.
  const timeoutId = setTimeout(() => task.cancel(), DOWNLOAD_TIMEOUT_MS);
  try {
    return (await task).info().status;
  } finally {
    clearTimeout(timeoutId);
  }
}

async function storeFile(sourcePath, path) {
  await prepareDestination(getStoredPath(path));
  // AndroidManifest.xml disables backups for the whole app.
  if (Platform.OS === 'ios') {
    await ReactNativeBlobUtil.ios.excludeFromBackupKey(getStoredPath(''));
  }
  await fs.mv(sourcePath, getStoredPath(path));
}

async function downloadFile({ url, headers, path }) {
  // The library writes the body of an HTTP error to the file, too.
  const temporaryPath = getCachePath(`${nanoid()}.download`);
  await prepareDestination(temporaryPath);
  try {
    const status = await fetchToFile(url, headers, temporaryPath);
    if (status !== 200) {
      // response.text() decodes a file as Latin-1.
      const errorBody = await fs.readFile(temporaryPath, 'utf8');
      return { status, uri: null, errorBody };
    }
    await storeFile(temporaryPath, path);
    return { status, uri: formatFileUri(getStoredPath(path)), errorBody: null };
  } finally {
    await deleteIfExists(temporaryPath);
  }
}

async function findFile(path) {
  const storedPath = getStoredPath(path);
  return (await fs.exists(storedPath)) ? formatFileUri(storedPath) : null;
}

async function deletePath(path) {
  await deleteIfExists(getCachePath(path));
  await deleteIfExists(getStoredPath(path));
}

async function shareFile({ path, mimeType }) {
  // The Android FileProvider exposes CacheDir only. The copy remains until
  // deletePath, because the target may read it after Share.open resolves.
  const cachePath = getCachePath(path);
  await prepareDestination(cachePath);
  await fs.cp(getStoredPath(path), cachePath);
  await Share.open({
    url: formatFileUri(cachePath),
    type: mimeType,
    failOnCancel: false,
  });
}

async function exportFile({ path, mimeType }) {
  try {
    const [result] = await saveDocuments({
      sourceUris: [formatFileUri(getStoredPath(path))],
      fileName: path.split('/').pop(),
      mimeType,
      // iOS moves the source file by default.
      copy: true,
    });
    if (result.error) {
      throw new Error(`saveDocuments failed for ${path}: ${result.error}`);
    }
    return true;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return false;
    }
    throw error;
  }
}

/** @type {import('../context/ServicesContext').FileStorage} */
export const fileStorage = {
  downloadFile,
  findFile,
  deletePath,
  shareFile,
  exportFile,
};
