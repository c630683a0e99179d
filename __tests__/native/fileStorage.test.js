import { saveDocuments } from '@react-native-documents/picker';
import { NativeModules, Platform } from 'react-native';
import Share from 'react-native-share';
import { FakeBlobUtil } from './FakeBlobUtil';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  saveDocuments: jest.fn(),
}));

const nativeModule = new FakeBlobUtil();
NativeModules.ReactNativeBlobUtil = nativeModule;
// The library reads the constants of its native module on import.
const { fileStorage } = require('../../src/native/fileStorage');

const path = 'reports/7/Łąka #1.pdf';
const encodedPath = 'reports/7/%C5%81%C4%85ka%20%231.pdf';
const storedUri = `file:///documents/storage/${encodedPath}`;
const url = 'https://lab.test/reports/7/pdf';
const headers = { Authorization: 'Bearer token' };
const pdfFile = { path, mimeType: 'application/pdf' };

const getFileContents = () => [...nativeModule.files.values()];

function downloadPdf(response = { status: 200, body: '%PDF' }) {
  nativeModule.response = response;
  return fileStorage.downloadFile({ url, headers, path });
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.files.clear();
  nativeModule.directories.clear();
});

describe('downloadFile', () => {
  it('sends a GET request with the headers', async () => {
    await downloadPdf();

    const request = nativeModule.fetchBlob.mock.lastCall.slice(2, 5);
    expect(request).toEqual(['GET', url, headers]);
  });

  it('returns a percent-encoded URI outside the cache directory', async () => {
    expect(await downloadPdf()).toEqual({
      status: 200,
      uri: storedUri,
      errorBody: null,
    });
  });

  it('excludes stored files from iOS backups', async () => {
    await downloadPdf();

    expect(nativeModule.excludeFromBackupKey).toHaveBeenCalledWith(
      'file:///documents/storage/',
    );
  });

  it('does not call the iOS backup API on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await downloadPdf();
    platform.restore();

    expect(nativeModule.excludeFromBackupKey).not.toHaveBeenCalled();
  });

  it('replaces a stored file', async () => {
    await downloadPdf();
    await downloadPdf({ status: 200, body: '%PDF revision 2' });

    expect(getFileContents()).toEqual(['%PDF revision 2']);
  });

  it('returns the body of an HTTP error as UTF-8 and stores nothing', async () => {
    const body = '{"reason":"Łąka Żółta"}';

    const result = await downloadPdf({ status: 403, body });

    expect(result).toEqual({ status: 403, uri: null, errorBody: body });
    expect(getFileContents()).toEqual([]);
  });

  it('keeps the stored file when the download is interrupted', async () => {
    await downloadPdf();

    const download = downloadPdf({ error: 'Interrupted', body: '%P' });

    await expect(download).rejects.toThrow('Interrupted');
    expect(getFileContents()).toEqual(['%PDF']);
  });

  it('cancels a request that has no response after 60 seconds', async () => {
    const outcome = downloadPdf(null).catch(error => error.message);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await outcome).toBe('canceled');
    expect(nativeModule.cancelRequest).toHaveBeenCalled();
  });
});

describe('findFile', () => {
  it('returns the URI of a stored file', async () => {
    await downloadPdf();

    expect(await fileStorage.findFile(path)).toBe(storedUri);
  });

  it('returns null for a missing file', async () => {
    expect(await fileStorage.findFile(path)).toBeNull();
  });
});

describe('deletePath', () => {
  it.each(['', 'reports/7', path])(
    'deletes the file and its shared copy for path "%s"',
    async deletedPath => {
      await downloadPdf();
      await fileStorage.shareFile(pdfFile);

      await fileStorage.deletePath(deletedPath);

      expect(getFileContents()).toEqual([]);
    },
  );

  it('keeps the files of other directories', async () => {
    await downloadPdf();

    await fileStorage.deletePath('reports/8');

    expect(getFileContents()).toEqual(['%PDF']);
  });
});

describe('shareFile', () => {
  beforeEach(() => downloadPdf());

  it('shares a copy in the cache directory and allows cancellation', async () => {
    await fileStorage.shareFile(pdfFile);

    expect(nativeModule.files.get(`/cache/storage/${path}`)).toBe('%PDF');
    expect(Share.open).toHaveBeenCalledWith({
      url: `file:///cache/storage/${encodedPath}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('shares the same file twice', async () => {
    await fileStorage.shareFile(pdfFile);
    await fileStorage.shareFile(pdfFile);

    expect(Share.open).toHaveBeenCalledTimes(2);
  });
});

describe('exportFile', () => {
  it('saves a copy under the name of the file', async () => {
    saveDocuments.mockResolvedValue([{ error: null }]);

    expect(await fileStorage.exportFile(pdfFile)).toBe(true);
    expect(saveDocuments).toHaveBeenCalledWith({
      sourceUris: [storedUri],
      fileName: 'Łąka #1.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  it('returns false when the user cancels', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await fileStorage.exportFile(pdfFile)).toBe(false);
  });

  it('rejects when the result has a write error', async () => {
    saveDocuments.mockResolvedValue([{ error: 'No data' }]);

    await expect(fileStorage.exportFile(pdfFile)).rejects.toThrow('No data');
  });
});
