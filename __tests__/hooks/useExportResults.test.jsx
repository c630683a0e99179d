import { act, renderHook } from '@testing-library/react-native';
import { createFakeServices } from '../../dev/testing/fakeServices';
import { ServicesContext } from '../../src/context/ServicesContext';
import { useExportResults } from '../../src/hooks/useExportResults';

const REPORT = { id: 'r1', businessId: 'b1', orderCode: 'ZL-2027-000001' };
const mockShowToast = jest.fn();
const mockDownloadFile = jest.fn();
jest.mock('../../src/context/ToastContext', () => ({
  useToast: () => ({ showToast: mockShowToast }),
}));
jest.mock('../../src/hooks/useFileDownload', () => ({
  useFileDownload: () => [mockDownloadFile, {}],
}));

let services;

beforeEach(() => {
  services = createFakeServices();
  mockShowToast.mockClear();
  mockDownloadFile.mockImplementation(async ({ path }) => ({ data: { path } }));
});

async function exportReport() {
  const { result } = renderHook(useExportResults, {
    wrapper: props => <ServicesContext value={services} {...props} />,
  });
  await act(() => result.current(REPORT));
}

it('shares the downloaded file as CSV', async () => {
  await exportReport();
  expect(services.fileStorage.sharedFiles).toEqual([
    { path: 'b1/reports/r1/ZL-2027-000001.csv', mimeType: 'text/csv' },
  ]);
});

it('shares nothing when the download is refused', async () => {
  mockDownloadFile.mockResolvedValue({
    error: { status: 404, code: 'not_found', reason: 'Not found.' },
  });
  await exportReport();
  expect(services.fileStorage.sharedFiles).toEqual([]);
});

it('reports a failure of the share sheet', async () => {
  services.fileStorage.shareFile = () => Promise.reject(new Error('Failed'));
  await exportReport();
  expect(mockShowToast.mock.lastCall[0].message).toMatch('Could not share');
});
