import { posix } from 'node:path';

/**
 * The native module of react-native-blob-util over an in-memory file system.
 * It follows iOS, where `mv` and `cp` fail on an existing destination.
 */
export class FakeBlobUtil {
  files = new Map();
  directories = new Set();
  /** `{ status, body }`, `{ error, body }` or, for no response, null. */
  response = null;

  excludeFromBackupKey = jest.fn(async () => {});
  fetchBlobForm = jest.fn();
  cancelRequest = jest.fn();
  addListener = jest.fn();
  removeListeners = jest.fn();

  fetchBlob = jest.fn(({ path }, _id, _method, _url, _headers, _body, done) => {
    if (this.response) {
      const { error = null, status, body } = this.response;
      this.files.set(path, body);
      Promise.resolve().then(() => done(error, 'path', path, { status }));
    }
  });

  getConstants() {
    return { DocumentDir: '/documents', CacheDir: '/cache' };
  }

  exists(path, done) {
    const isDirectory = this.directories.has(posix.resolve(path));
    done(isDirectory || this.files.has(path), isDirectory);
  }

  async mkdir(path) {
    if (this.directories.has(path)) {
      throw Object.assign(new Error(`${path} exists`), { code: 'EEXIST' });
    }
    for (let entry = path; entry !== '/'; entry = posix.dirname(entry)) {
      this.directories.add(entry);
    }
  }

  async readFile(path, encoding) {
    return Buffer.from(this.files.get(path)).toString(encoding);
  }

  unlink(path, done) {
    const prefix = `${posix.resolve(path)}/`;
    for (const entry of [...this.files.keys(), ...this.directories]) {
      if (`${entry}/`.startsWith(prefix)) {
        this.files.delete(entry);
        this.directories.delete(entry);
      }
    }
    done(null);
  }

  cp(source, destination, done) {
    if (
      !this.files.has(source) ||
      this.files.has(destination) ||
      !this.directories.has(posix.dirname(destination))
    ) {
      done(`Cannot copy ${source} to ${destination}`);
      return;
    }
    this.files.set(destination, this.files.get(source));
    done(null, true);
  }

  mv(source, destination, done) {
    this.cp(source, destination, error =>
      error ? done(error) : this.unlink(source, done),
    );
  }
}
