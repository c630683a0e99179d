/**
 * An input that the server has not accepted yet.
 *
 * @typedef {object} Draft
 * @property {{value: string|null, notTestedReason: string|null}} input Both null clears the result.
 * @property {string|null} version The version that the user saw when the edit began.
 * @property {import('../../api/errors').ApiError} [error] Set when the last save failed.
 */

export function getDraftKey({ sampleId, analysisCode, analyteCode }) {
  return `${sampleId}/${analysisCode}/${analyteCode}`;
}

export function isConflict(draft) {
  return draft?.error?.code === 'result_changed';
}

/** True when sending the same input again may succeed. */
export function isRetryable(draft) {
  return (
    Boolean(draft?.error) && !isConflict(draft) && draft.error.status !== 422
  );
}

/**
 * Holds drafts by `getDraftKey` and saves them one at a time, so that each
 * request carries the version that the previous one returned.
 *
 * A cell is `{ sampleId, analysisCode, analyteCode, result }`.
 *
 * @param {(entry: object) => Promise<{result?: object|null, error?: object}>} saveEntry
 */
export function createDraftStore(saveEntry) {
  const listeners = new Set();
  let drafts = new Map();
  let saveQueue = Promise.resolve();

  function setDraft(key, draft) {
    drafts = new Map(drafts);
    if (draft) {
      drafts.set(key, draft);
    } else {
      drafts.delete(key);
    }
    listeners.forEach(listener => listener());
  }

  async function sendDraft(key, input) {
    const draft = drafts.get(key);
    // A newer input may still be incomplete, and is saved when its field is left.
    if (draft?.input !== input || draft.error) {
      return;
    }
    const value = input.value?.trim() || null;
    const { notTestedReason } = input;
    const { target, version } = draft;
    const isNoOp = !value && !notTestedReason && !version;
    const { result, error } = isNoOp
      ? {}
      : await saveEntry({ ...target, version, value, notTestedReason });

    const latestDraft = drafts.get(key);
    if (latestDraft?.input === input) {
      setDraft(key, error && { ...latestDraft, error });
    } else if (latestDraft && !error) {
      setDraft(key, { ...latestDraft, version: result?.version ?? null });
    }
  }

  function enqueueDraft(key) {
    const draft = drafts.get(key);
    if (isRetryable(draft)) {
      setDraft(key, { ...draft, error: undefined });
    }
    if (draft) {
      saveQueue = saveQueue.then(() => sendDraft(key, draft.input));
    }
    return saveQueue;
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    getDrafts: () => drafts,

    /** After a conflict the user has seen `cell.result`, so the edit replaces that version. */
    editCell(cell, { value = null, notTestedReason = null }) {
      const { sampleId, analysisCode, analyteCode, result } = cell;
      const key = getDraftKey(cell);
      const draft = drafts.get(key);
      setDraft(key, {
        target: { sampleId, analysisCode, analyteCode },
        input: { value, notTestedReason },
        version:
          draft && !isConflict(draft)
            ? draft.version
            : (result?.version ?? null),
      });
    },

    saveCell: cell => enqueueDraft(getDraftKey(cell)),

    discardCell: cell => setDraft(getDraftKey(cell), null),

    /** Resolves to true when no draft remains. */
    async saveAll() {
      [...drafts.keys()].forEach(enqueueDraft);
      await saveQueue;
      return drafts.size === 0;
    },

    discardAll() {
      [...drafts.keys()].forEach(key => setDraft(key, null));
    },
  };
}
