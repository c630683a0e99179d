import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { filePicker } from '../../src/native/filePicker';
import { readTable } from '../../src/utils/readTable';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: ({ value }) => ({
    UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null,
  }),
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const SOURCE_URI = 'content://provider/document/7';
const FORM_VALUE = {
  uri: 'file:///cache/1/picked-file',
  name: 'findings.pdf',
  type: 'application/pdf',
};
const OPTIONS = { mimeTypes: ['application/pdf', 'application/x-pdf'] };

beforeEach(() => {
  pick.mockResolvedValue([{ ...FORM_VALUE, uri: SOURCE_URI, size: 1200 }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: FORM_VALUE.uri },
  ]);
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
    formValue: FORM_VALUE,
  });
});

it('resolves to null after a cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await filePicker.pickFile(OPTIONS)).toBeNull();
});

it('reads the text of the local copy', async () => {
  const fetchMock = mockFetchedText('tag\n101');
  const file = await filePicker.pickFile(OPTIONS);

  expect(await file.readText()).toBe('tag\n101');
  expect(fetchMock).toHaveBeenCalledWith(FORM_VALUE.uri);
});

it('lets readTable name the encoding when iOS cannot decode the file', async () => {
  mockFetchedText(null);
  const file = await filePicker.pickFile(OPTIONS);
  const text = await file.readText();

  expect(() => readTable(text)).toThrow('not UTF-8');
});

it('does not copy an empty file', async () => {
  pick.mockResolvedValue([{ ...FORM_VALUE, uri: SOURCE_URI, size: 0 }]);
  const file = await filePicker.pickFile(OPTIONS);

  expect(file.formValue.uri).toBe(SOURCE_URI);
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
  await expect(filePicker.pickFile(OPTIONS)).rejects.toThrow('offline');
});
