import { act, renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/testing/fakeServices';
import { ServicesContext } from '../../src/context/ServicesContext';
import { useTableSource } from '../../src/hooks/useTableSource';

const mockShowToast = jest.fn();
jest.mock('../../src/context/ToastContext', () => ({
  useToast: () => ({ showToast: mockShowToast }),
}));

function renderSource() {
  const services = createFakeServices();
  const onText = jest.fn();
  mockShowToast.mockClear();
  const { result } = renderHook(() => useTableSource(onText), {
    wrapper: props => <ServicesContext value={services} {...props} />,
  });
  return { ...services, ...result.current, onText };
}

it('passes the clipboard text to onText', async () => {
  const { clipboard, pasteText, onText } = renderSource();
  clipboard.setString('0042');
  await act(pasteText);
  expect(onText).toHaveBeenCalledWith('0042');
});

it('reports an empty clipboard', async () => {
  await act(renderSource().pasteText);
  expect(mockShowToast.mock.lastCall[0].message).toMatch('nothing to paste');
});

it('refuses an oversized file by its reported size', async () => {
  const { filePicker, pickFile } = renderSource();
  filePicker.setFile({ name: 'tags.csv', text: '1', byteCount: 2_000_000 });
  await act(pickFile);
  expect(mockShowToast.mock.lastCall[0].message).toMatch('over 1 MB');
});

it('ignores a cancelled file picker', async () => {
  const { pickFile, onText } = renderSource();
  await act(pickFile);
  expect(onText).not.toHaveBeenCalled();
  expect(mockShowToast).not.toHaveBeenCalled();
});
