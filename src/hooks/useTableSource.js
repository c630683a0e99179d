import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import {
  MAX_TABLE_BYTE_COUNT,
  OVERSIZED_TABLE_MESSAGE,
  TableError,
} from '../utils/readTable';

// Android's file providers report a CSV file under any of these types.
const TABLE_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

function requireText(text, emptyMessage) {
  if (text.trim() === '') {
    throw new TableError(emptyMessage);
  }
  if (text.length > MAX_TABLE_BYTE_COUNT) {
    throw new TableError(OVERSIZED_TABLE_MESSAGE);
  }
  return text;
}

async function readClipboard(clipboard) {
  return requireText(
    await clipboard.getString(),
    'There is nothing to paste. Copy the list first.',
  );
}

/** Resolves to null when the user cancels. */
async function readPickedFile(filePicker) {
  const file = await filePicker.pickFile({ mimeTypes: TABLE_MIME_TYPES });
  if (!file) {
    return null;
  }
  if (file.byteCount > MAX_TABLE_BYTE_COUNT) {
    throw new TableError(OVERSIZED_TABLE_MESSAGE);
  }
  return requireText(await file.readText(), 'This file is empty.');
}

/**
 * Gets the text for `readTable` from the clipboard or a file. An empty,
 * oversized or unreadable source shows an error toast and skips `onText`.
 *
 * @param {(text: string) => void} onText
 * @returns {{ pasteText: () => Promise<void>, pickFile: () => Promise<void> }}
 */
export function useTableSource(onText) {
  const { clipboard, filePicker } = useServices();
  const { showToast } = useToast();

  async function deliverText(textPromise, failureMessage) {
    const text = await textPromise.catch(error => {
      const message =
        error instanceof TableError ? error.message : failureMessage;
      showToast({ tone: 'error', message });
      return null;
    });
    if (text !== null) {
      onText(text);
    }
  }

  return {
    pasteText: () =>
      deliverText(
        readClipboard(clipboard),
        'Could not paste. Allow pasting for this app, and try again.',
      ),
    pickFile: () =>
      deliverText(
        readPickedFile(filePicker),
        'Could not open this file. Choose it again, or paste its rows.',
      ),
  };
}
