import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { NativeModules } from 'react-native';
import { readTable } from '../../src/utils/readTable';
import { FakeBlobUtil } from './FakeBlobUtil';

jest.mock('react-native-share', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: ({ value }) => ({
    UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null,
  }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const blobUtil = new FakeBlobUtil();
NativeModules.ReactNativeBlobUtil = blobUtil;
// The library reads its native module on import.
const { filePicker } = require('../../src/native/filePicker');
const { fileStorage } = require('../../src/native/fileStorage');

const PICKED_FILE = {
  uri: 'content://provider/document/7',
  name: 'findings.pdf',
  type: 'application/pdf',
  size: 1200,
};
const OPTIONS = { mimeTypes: ['application/pdf', 'application/x-pdf'] };

beforeEach(() => {
  blobUtil.files.clear();
  blobUtil.directories.clear();
  pick.mockResolvedValue([PICKED_FILE]);
  keepLocalCopy.mockImplementation(async () => {
    await blobUtil.mkdir('/cache/copy 1');
    blobUtil.files.set('/cache/copy 1/picked-file', '%PDF');
    return [
      { status: 'success', localUri: 'file:///cache/copy%201/picked-file' },
    ];
  });
});

afterEach(() => jest.restoreAllMocks());

function mockFetchedText(text) {
  return jest
    .spyOn(global, 'fetch')
    .mockResolvedValue({ text: async () => text });
}

it('filters by known type identifiers on iOS', async () => {
  await filePicker.pickFile(OPTIONS);
  expect(pick).toHaveBeenLastCalledWith({ type: ['com.adobe.pdf'] });
});

it('describes the picked file', async () => {
  expect(await filePicker.pickFile(OPTIONS)).toMatchObject({
    name: 'findings.pdf',
    mimeType: 'application/pdf',
    byteCount: 1200,
    formValue: { name: 'findings.pdf', type: 'application/pdf' },
  });
});

it('uploads the local copy', async () => {
  const { formValue } = await filePicker.pickFile(OPTIONS);

  expect(blobUtil.files.get(new URL(formValue.uri).pathname)).toBe('%PDF');
});

it('leaves no copy after all stored files are deleted', async () => {
  await filePicker.pickFile(OPTIONS);

  await fileStorage.deletePath('');

  expect([...blobUtil.files.keys()]).toEqual([]);
});

it('resolves to null after a cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFile(OPTIONS)).toBeNull();
});

it('reads the text of the local copy', async () => {
  const fetchMock = mockFetchedText('tag\n101');
  const file = await filePicker.pickFile(OPTIONS);

  expect(await file.readText()).toBe('tag\n101');
  expect(fetchMock).toHaveBeenCalledWith(file.formValue.uri);
});

it('lets readTable name the encoding when iOS cannot decode the file', async () => {
  mockFetchedText(null);
  const file = await filePicker.pickFile(OPTIONS);
  const text = await file.readText();

  expect(() => readTable(text)).toThrow('not UTF-8');
});

it('does not copy an empty file', async () => {
  pick.mockResolvedValue([{ ...PICKED_FILE, size: 0 }]);
  const file = await filePicker.pickFile(OPTIONS);

  expect(file.formValue.uri).toBe(PICKED_FILE.uri);
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
  await expect(filePicker.pickFile(OPTIONS)).rejects.toThrow('offline');
});
