import ReactNativeBlobUtil from 'react-native-blob-util';

const { fs } = ReactNativeBlobUtil;

/** The PDF view, share sheet and save dialog all percent-decode a URI. */
export function formatFileUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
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
    await fs.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
}
