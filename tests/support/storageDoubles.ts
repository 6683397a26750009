// Models of AsyncStorage 2.2 with each platform's limits, written from its native source.
// The library's own mock has none of them. A device is the disk; `launch` starts a process on it.

const ANDROID_MAX_READ_BYTES = 2 * 1024 * 1024;
const ANDROID_DATABASE_MB = 512;
const IOS_MAX_INLINE_LENGTH = 1024;
const IN_FILE = null;

export class SimulatedCrash extends Error {}

/**
 * `fault.kind` is `crash` (nothing runs from that step on), `error` (that step fails) or
 * `diskFull` (that step and all later ones fail). `fault.stepIndex` counts writes to disk.
 */
function createProcess(fault) {
  const process = {
    stepCount: 0,
    hasCrashed: false,
    assertRunning() {
      if (process.hasCrashed) throw new SimulatedCrash();
    },
    /** Returns false when the step fails with an error. */
    runStep(writeToDisk) {
      const stepIndex = process.stepCount++;
      if (fault?.kind === 'crash' && stepIndex === fault.stepIndex) process.hasCrashed = true;
      process.assertRunning();
      if (fault?.kind === 'error' && stepIndex === fault.stepIndex) return false;
      if (fault?.kind === 'diskFull' && stepIndex >= fault.stepIndex) return false;
      writeToDisk();
      return true;
    },
  };
  return process;
}

/** Native code stores UTF-8, which turns half of a surrogate pair into U+FFFD. */
function passThroughUtf8(text) {
  return Buffer.from(text).toString();
}

export function createAndroidDevice({ databaseMb = ANDROID_DATABASE_MB } = {}) {
  let rows = new Map();

  function launch({ fault, unreadableKeys = [] } = {}) {
    const process = createProcess(fault);

    function runTransaction(nextRows) {
      const byteCount = [...nextRows.values()].reduce(
        (sum, text) => sum + Buffer.byteLength(text),
        0,
      );
      if (byteCount > databaseMb * 1024 * 1024) throw new Error('database or disk is full');
      if (!process.runStep(() => (rows = nextRows))) throw new Error('disk I/O error');
    }

    return {
      process,
      async getItem(key) {
        process.assertRunning();
        const text = rows.get(key) ?? null;
        if (unreadableKeys.includes(key)) throw new Error('disk I/O error');
        if (text && Buffer.byteLength(text) > ANDROID_MAX_READ_BYTES) {
          throw new Error('Row too big to fit into CursorWindow');
        }
        return text;
      },
      getAllKeys: async () => [...rows.keys()],
      multiSet: async (entries) =>
        runTransaction(
          new Map([...rows, ...entries.map(([key, text]) => [key, passThroughUtf8(text)])]),
        ),
      multiRemove: async (keys) =>
        runTransaction(new Map([...rows].filter(([key]) => !keys.includes(key)))),
    };
  }

  return { launch, wipe: () => rows.clear(), readDisk: () => JSON.stringify([...rows]) };
}

export function createIosDevice() {
  const files = new Map();
  let manifestOnDisk = new Map();

  function launch({ fault, unreadableKeys = [] } = {}) {
    const process = createProcess(fault);
    const manifest = new Map(manifestOnDisk);

    /** Applies each change and then writes the manifest, without stopping at an error. */
    function runBatch(items, applyItem) {
      process.assertRunning();
      const batch = { isManifestChanged: false, hasError: false };
      items.forEach((item) => applyItem(item, batch));
      if (batch.isManifestChanged && !process.runStep(() => (manifestOnDisk = new Map(manifest)))) {
        batch.hasError = true;
      }
      if (batch.hasError) throw new Error('Failed to write value.');
    }

    function removeFile(key) {
      if (manifest.get(key) === IN_FILE) process.runStep(() => files.delete(key));
    }

    function writeEntry([key, value], batch) {
      const text = passThroughUtf8(value);
      if (text.length <= IOS_MAX_INLINE_LENGTH) {
        removeFile(key);
        manifest.set(key, text);
        batch.isManifestChanged = true;
      } else if (!process.runStep(() => files.set(key, text))) {
        batch.hasError = true;
      } else if (manifest.get(key) !== IN_FILE) {
        manifest.set(key, IN_FILE);
        batch.isManifestChanged = true;
      }
    }

    function removeEntry(key, batch) {
      removeFile(key);
      if (manifest.delete(key)) batch.isManifestChanged = true;
    }

    return {
      process,
      async getItem(key) {
        process.assertRunning();
        if (manifest.get(key) !== IN_FILE) return manifest.get(key) ?? null;
        if (files.has(key) && !unreadableKeys.includes(key)) return files.get(key);
        manifest.delete(key);
        if (files.has(key)) throw new Error('Failed to read storage file.');
        return null;
      },
      getAllKeys: async () => [...manifest.keys()],
      multiSet: async (entries) => runBatch(entries, writeEntry),
      multiRemove: async (keys) => runBatch(keys, removeEntry),
    };
  }

  return {
    launch,
    /** A corrupt manifest silently becomes empty. */
    wipe: () => manifestOnDisk.clear(),
    readDisk: () => JSON.stringify([[...manifestOnDisk], [...files]]),
  };
}

export const DEVICE_FACTORIES = [
  ['Android', createAndroidDevice],
  ['iOS', createIosDevice],
];
