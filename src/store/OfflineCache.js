/* global TextEncoder */

const KEY_PREFIX = 'cache:';
/** Increment when the stored format, or the shape of a stored response, changes. */
const FORMAT_VERSION = 1;
const INDEX_KEY = `${KEY_PREFIX}v${FORMAT_VERSION}:index`;

// On Android, AsyncStorage cannot read a row over 2 MB and holds 6 MB in total.
export const MAX_ENTRY_BYTES = 1_900_000;
export const MAX_TOTAL_BYTES = 4_000_000;
export const MAX_FILE_COUNT = 40;

// Start-up, access checks and the order draft depend on these entries.
const PINNED_KEY_PATTERN =
  /^(getProfile|listFarms|listAnalyses|getDispatchOptions)\(/;

function createEntry(json) {
  return { json, byteCount: new TextEncoder().encode(json).length };
}

/**
 * The stored responses and files of one user. Reads are synchronous, from
 * memory; storage operations run in call order.
 *
 * It is separate from RTK Query's cache, which drops an unused entry whenever
 * one of its tags is invalidated.
 */
export class OfflineCache {
  userId = null;
  /** By RTK Query cache key, least recently used first. */
  entries = new Map();
  /** Least recently used first. */
  filePaths = new Set();
  /** The running downloads, as `{ path, isDeleted }`. */
  downloads = new Set();
  pendingOperation = Promise.resolve();

  constructor({ keyValueStore, fileStorage }) {
    this.keyValueStore = keyValueStore;
    this.fileStorage = fileStorage;
  }

  /** Deletes everything if the index is missing, unreadable or of another format version. */
  async loadEntries() {
    try {
      const index = JSON.parse(await this.keyValueStore.getItem(INDEX_KEY));
      if (!index) {
        return this.clearAll();
      }
      this.userId = index.userId;
      this.filePaths = new Set(index.filePaths);
      const values = await Promise.all(
        index.cacheKeys.map(key =>
          this.keyValueStore.getItem(this.buildStorageKey(key)),
        ),
      );
      index.cacheKeys.forEach((key, keyIndex) => {
        if (values[keyIndex] !== null) {
          this.entries.set(key, createEntry(values[keyIndex]));
        }
      });
    } catch (error) {
      console.warn(`Reading the offline cache failed: ${error.message}`);
      return this.clearAll();
    }
  }

  /** Deletes the data of any other user. Nothing is saved until a user is set. */
  setUser(userId) {
    if (this.userId !== null && this.userId !== userId) {
      this.clearAll();
    }
    this.userId = userId;
  }

  getData(cacheKey) {
    const entry = this.entries.get(cacheKey);
    return entry && JSON.parse(entry.json);
  }

  /** @param {(cacheKey: string, json: string) => boolean} predicate */
  findKeys(predicate) {
    return [...this.entries]
      .filter(([cacheKey, { json }]) => predicate(cacheKey, json))
      .map(([cacheKey]) => cacheKey);
  }

  saveData(cacheKey, data) {
    if (this.userId === null) {
      return;
    }
    const json = JSON.stringify(data);
    const previousEntry = this.entries.get(cacheKey);
    const entry =
      previousEntry?.json === json ? previousEntry : createEntry(json);
    if (entry.byteCount > MAX_ENTRY_BYTES) {
      this.deleteEntries([cacheKey]);
      return;
    }
    this.entries.delete(cacheKey);
    this.entries.set(cacheKey, entry);
    // Writing the index first leaves no unlisted entry after an interruption.
    this.deleteEntries(this.findKeysToEvict());
    if (entry !== previousEntry) {
      const storageKey = this.buildStorageKey(cacheKey);
      this.enqueueOperation(() => this.replaceItem(storageKey, json));
    }
  }

  deleteEntries(cacheKeys) {
    for (const cacheKey of cacheKeys) {
      const storageKey = this.buildStorageKey(cacheKey);
      this.entries.delete(cacheKey);
      this.enqueueOperation(() => this.keyValueStore.removeItem(storageKey));
    }
    this.writeIndex();
  }

  /**
   * Runs `download`, which stores the file `path`, and tracks that file.
   * Resolves to its result, or to `{ isDeleted: true }`, leaving no file, if
   * `path` is deleted in the meantime.
   *
   * @param {string} path
   * @param {() => Promise<{ data?: object, error?: object }>} download
   */
  async runDownload(path, download) {
    const state = { path, isDeleted: false };
    this.downloads.add(state);
    // `download` must not find, or lose, a file whose deletion is still queued.
    await this.pendingOperation;
    const result = await download().finally(() => this.downloads.delete(state));
    if (state.isDeleted) {
      await this.enqueueOperation(() => this.fileStorage.deletePath(path));
      return { isDeleted: true };
    }
    if (result.data) {
      this.trackFile(path);
    }
    return result;
  }

  /** Records the use of a downloaded file, and deletes those beyond `MAX_FILE_COUNT`. */
  trackFile(path) {
    this.filePaths.delete(path);
    this.filePaths.add(path);
    const evictedPaths = [...this.filePaths].slice(0, -MAX_FILE_COUNT);
    this.deleteFiles(filePath => evictedPaths.includes(filePath));
  }

  /** @param {(path: string) => boolean} predicate */
  deleteFiles(predicate) {
    this.markDownloadsDeleted(predicate);
    for (const path of [...this.filePaths].filter(predicate)) {
      this.filePaths.delete(path);
      this.enqueueOperation(() => this.fileStorage.deletePath(path));
    }
    this.writeIndex();
  }

  /** @param {string} directory Relative to the user's directory. */
  deleteDirectory(directory) {
    const path = `${this.userId}/${directory}`;
    this.deleteFiles(filePath => filePath.startsWith(`${path}/`));
    this.enqueueOperation(() => this.fileStorage.deletePath(path));
  }

  clearAll() {
    this.userId = null;
    this.entries.clear();
    this.filePaths.clear();
    this.markDownloadsDeleted(() => true);
    this.enqueueOperation(async () => {
      const keys = await this.keyValueStore.getAllKeys();
      await Promise.all(
        keys
          .filter(key => key.startsWith(KEY_PREFIX))
          .map(key => this.keyValueStore.removeItem(key)),
      );
    });
    const fileDeletion = this.fileStorage.deletePath('');
    return this.enqueueOperation(() => fileDeletion);
  }

  markDownloadsDeleted(predicate) {
    for (const download of this.downloads) {
      download.isDeleted ||= predicate(download.path);
    }
  }

  findKeysToEvict() {
    let totalBytes = [...this.entries.values()].reduce(
      (sum, entry) => sum + entry.byteCount,
      0,
    );
    const cacheKeys = [];
    for (const [cacheKey, { byteCount }] of this.entries) {
      if (totalBytes > MAX_TOTAL_BYTES && !PINNED_KEY_PATTERN.test(cacheKey)) {
        cacheKeys.push(cacheKey);
        totalBytes -= byteCount;
      }
    }
    return cacheKeys;
  }

  buildStorageKey(cacheKey) {
    return `${KEY_PREFIX}v${FORMAT_VERSION}:${this.userId}:${cacheKey}`;
  }

  /** A failed write must not leave the previous response, whose results may be withdrawn. */
  async replaceItem(storageKey, json) {
    try {
      await this.keyValueStore.setItem(storageKey, json);
    } catch (error) {
      await this.keyValueStore.removeItem(storageKey);
      throw error;
    }
  }

  writeIndex() {
    if (this.userId === null) {
      return;
    }
    const json = JSON.stringify({
      userId: this.userId,
      cacheKeys: [...this.entries.keys()],
      filePaths: [...this.filePaths],
    });
    this.enqueueOperation(() => this.keyValueStore.setItem(INDEX_KEY, json));
  }

  enqueueOperation(operation) {
    this.pendingOperation = this.pendingOperation
      .then(operation)
      .catch(error =>
        console.warn(`Writing the offline cache failed: ${error.message}`),
      );
    return this.pendingOperation;
  }
}
