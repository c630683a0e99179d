import { pick } from '@react-native-documents/picker';
import { filePicker } from '../../src/native/filePicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isKnownType: ({ value }) => ({
    UTType: value === 'application/pdf' ? 'com.adobe.pdf' : null,
  }),
  pick: jest.fn(),
}));

const FORM_VALUE = {
  uri: 'file:///tmp/findings.pdf',
  name: 'findings.pdf',
  type: 'application/pdf',
};
const OPTIONS = { mimeTypes: ['application/pdf', 'application/x-pdf'] };

beforeEach(() => {
  pick.mockResolvedValue([{ ...FORM_VALUE, size: 1200 }]);
});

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
