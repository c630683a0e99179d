import { NativeModules } from 'react-native';
import { createConfig } from '../../src/native/config';

const getApiUrl = apiUrl => createConfig({ apiUrl, appVersion: '1.2' }).apiUrl;

afterEach(() => jest.restoreAllMocks());

describe('a debug build', () => {
  it.each(['10.0.2.2', 'localhost', '192.168.1.20'])(
    'uses port 8000 of the Metro host %s by default',
    host => {
      jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
        scriptURL: `http://${host}:8081/index.bundle?platform=android`,
      });

      expect(getApiUrl('')).toBe(`http://${host}:8000`);
    },
  );

  it('uses the configured URL when there is one', () => {
    expect(getApiUrl('http://lab.test:9000')).toBe('http://lab.test:9000');
  });
});

describe('a release build', () => {
  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));

  it('removes the trailing slash from the URL', () => {
    expect(getApiUrl('https://lab.test/api/')).toBe('https://lab.test/api');
  });

  it.each(['', 'http://lab.test', 'lab.test'])('rejects the URL "%s"', url => {
    expect(() => getApiUrl(url)).toThrow('apiUrl must start with https://');
  });
});
