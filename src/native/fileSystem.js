import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

// The system may purge CacheDir, so files for offline use are in DocumentDir.
// Sign-out deletes both `storage` directories.
export const getStoredPath = path => `${fs.dirs.DocumentDir}/storage/${path}`;
export const getCachePath = path => `${fs.dirs.CacheDir}/storage/${path}`;

/** The PDF view, share sheet and save dialog all percent-decode a URI. */
export function formatFileUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function parseFileUri(uri) {
  return decodeURIComponent(uri.replace('file://', ''));
}

export function getParentPath(absolutePath) {
  return absolutePath.slice(0, absolutePath.lastIndexOf('/'));
}

export async function deleteIfExists(absolutePath) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** `fs.mv` and `fs.cp` need an existing parent directory and, on iOS, no file at the destination. */
export async function prepareDestination(absolutePath) {
  await deleteIfExists(absolutePath);
  try {
    await fs.mkdir(getParentPath(absolutePath));
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
}
