import { View } from 'react-native';
import { FakePushService } from '../FakePushService';

export class FakeTokenStore {
  constructor(token = null) {
    this.token = token;
  }

  getToken = async () => this.token;

  setToken = async token => {
    this.token = token;
  };

  clearToken = () => this.setToken(null);
}

export class FakeKeyValueStore {
  items = new Map();

  getItem = async key => this.items.get(key) ?? null;

  setItem = async (key, value) => {
    this.items.set(key, value);
  };

  removeItem = async key => {
    this.items.delete(key);
  };

  getAllKeys = async () => [...this.items.keys()];
}

class FakeNetworkMonitor {
  isOnline = true;
  listeners = new Set();

  subscribe = listener => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  };

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

class FakeFileStorage {
  paths = new Set();
  downloadRequests = [];
  sharedFiles = [];
  exportedFiles = [];
  /** The outcome of `downloadFile`. An Error makes it reject. */
  downloadResponse = { status: 200, errorBody: null };
  downloadRelease = null;

  /** Delays the outcome that each download had at its start. Returns a function that releases them. */
  holdDownloads() {
    let releaseDownloads;
    this.downloadRelease = new Promise(resolve => {
      releaseDownloads = resolve;
    });
    return releaseDownloads;
  }

  downloadFile = async request => {
    const response = this.downloadResponse;
    this.downloadRequests.push(request);
    await this.downloadRelease;
    if (response instanceof Error) {
      throw response;
    }
    if (response.status !== 200) {
      return { ...response, uri: null };
    }
    this.paths.add(request.path);
    return { ...response, uri: await this.findFile(request.path) };
  };

  findFile = async path => (this.paths.has(path) ? `file:///${path}` : null);

  deletePath = async path => {
    for (const storedPath of this.paths) {
      if (path === '' || `${storedPath}/`.startsWith(`${path}/`)) {
        this.paths.delete(storedPath);
      }
    }
  };

  shareFile = async file => {
    this.sharedFiles.push(file);
  };

  exportFile = async file => {
    this.exportedFiles.push(file);
    return true;
  };
}

class FakeFilePicker {
  requests = [];
  /** The outcome of `pickFile`. Null is a cancellation, and an Error makes it reject. */
  file = null;

  pickFile = async request => {
    this.requests.push(request);
    if (this.file instanceof Error) {
      throw this.file;
    }
    return this.file;
  };

  setFile({ name, mimeType, text = '', byteCount = text.length }) {
    const formValue = { uri: `file:///${name}`, name, type: mimeType };
    this.file = {
      name,
      mimeType,
      byteCount,
      formValue,
      readText: async () => text,
    };
  }
}

export class FakePasskeyClient {
  /** The outcome of both requests. Null is a cancellation, and an Error makes them reject. */
  credential = { id: 'Y3JlZGVudGlhbA', response: {} };

  constructor({ hasAuthenticator = false } = {}) {
    this.hasAuthenticator = hasAuthenticator;
  }

  isSupported = async () => this.hasAuthenticator;

  getCredential = async () => {
    if (this.credential instanceof Error) {
      throw this.credential;
    }
    return this.credential;
  };

  createCredential = this.getCredential;
}

class FakeClipboard {
  text = '';

  getString = async () => this.text;

  setString = text => {
    this.text = text;
  };
}

class FakeSplashScreen {
  isVisible = true;

  hide = async () => {
    this.isVisible = false;
  };
}

export class FakeCameraPermission {
  constructor({ status = 'granted', requestedStatus = 'granted' } = {}) {
    this.status = status;
    this.requestedStatus = requestedStatus;
    this.hasOpenedSettings = false;
  }

  getStatus = async () => this.status;

  requestAccess = async () => {
    this.status = this.requestedStatus;
    return this.status;
  };

  openSettings = async () => {
    this.hasOpenedSettings = true;
  };
}

/** Drive it with `fireEvent(screen.getByTestId('code-scanner'), 'read', 'ZL-2027-000001')`. */
function FakeCodeScanner(props) {
  return <View testID="code-scanner" {...props} />;
}

/** Drive it with `fireEvent(screen.getByTestId('pdf-view'), 'pageChange', 1, 3)`. */
function FakePdfView(props) {
  return <View testID="pdf-view" {...props} />;
}

/** Drive it with `fireEvent(screen.getByTestId('date-picker'), 'select', '2027-01-31')`. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** @returns {import('../../src/context/ServicesContext').Services} */
export function createFakeServices(overrides) {
  return {
    config: { apiUrl: 'https://api.example.com', appVersion: '1.0.0' },
    tokenStore: new FakeTokenStore(),
    keyValueStore: new FakeKeyValueStore(),
    networkMonitor: new FakeNetworkMonitor(),
    fileStorage: new FakeFileStorage(),
    filePicker: new FakeFilePicker(),
    passkeyClient: new FakePasskeyClient(),
    clipboard: new FakeClipboard(),
    pushService: new FakePushService(),
    splashScreen: new FakeSplashScreen(),
    cameraPermission: new FakeCameraPermission(),
    CodeScanner: FakeCodeScanner,
    PdfView: FakePdfView,
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
