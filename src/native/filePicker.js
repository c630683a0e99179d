import { errorCodes, isKnownType, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

/** iOS filters by uniform type identifier, and has none for some MIME aliases. */
function getNativeTypes(mimeTypes) {
  if (Platform.OS === 'android') {
    return mimeTypes;
  }
  return mimeTypes
    .map(value => isKnownType({ kind: 'mimeType', value }).UTType)
    .filter(Boolean);
}

function buildPickedFile(document) {
  const name = document.name ?? 'file';
  const mimeType = document.type ?? 'application/octet-stream';
  return {
    name,
    mimeType,
    byteCount: document.size,
    formValue: { uri: document.uri, name, type: mimeType },
    // React Native's fetch reads both file: and content: URIs.
    readText: async () => (await fetch(document.uri)).text(),
  };
}

async function pickFile({ mimeTypes }) {
  try {
    const [document] = await pick({ type: getNativeTypes(mimeTypes) });
    return buildPickedFile(document);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** @type {import('../context/ServicesContext').FilePicker} */
export const filePicker = { pickFile };
