import { UNREACHABLE_ERROR } from '../../../src/api/errors';
import { createDraftStore } from '../../../src/screens/EnterResults/createDraftStore';

const CELL = {
  sampleId: 'sample-1',
  analysisCode: 'METAB',
  analyteCode: 'BHB',
  result: null,
};
const CONFLICT_ERROR = { status: 409, code: 'result_changed' };

function createStore() {
  const saveEntry = jest.fn(async () => ({ result: { version: 'v1' } }));
  return { saveEntry, store: createDraftStore(saveEntry) };
}

/** Starts saving "1", and resolves to a function that completes the request. */
async function startSlowSave({ saveEntry, store }) {
  let resolveResponse;
  saveEntry.mockReturnValueOnce(
    new Promise(resolve => {
      resolveResponse = resolve;
    }),
  );
  store.editCell(CELL, { value: '1' });
  store.saveCell(CELL);
  await jest.advanceTimersByTimeAsync(0);
  return () => resolveResponse({ result: { version: 'v1' } });
}

it('sends an edit made during a save with the version that the save returned', async () => {
  const { saveEntry, store } = createStore();
  const completeSave = await startSlowSave({ saveEntry, store });

  store.editCell(CELL, { value: '2' });
  const isSaved = store.saveAll();
  completeSave();

  expect(await isSaved).toBe(true);
  expect(saveEntry).toHaveBeenLastCalledWith(
    expect.objectContaining({ value: '2', version: 'v1' }),
  );
});

it('does not send a value that is being retyped while its save is queued', async () => {
  const { saveEntry, store } = createStore();
  const completeSave = await startSlowSave({ saveEntry, store });

  store.editCell(CELL, { value: '2' });
  const queuedSave = store.saveCell(CELL);
  store.editCell(CELL, { value: '3.' });
  completeSave();
  await queuedSave;

  expect(saveEntry).toHaveBeenCalledTimes(1);
  expect([...store.getDrafts().values()][0].input.value).toBe('3.');
});

it('sends one request when a field is left and all are saved', async () => {
  const { saveEntry, store } = createStore();
  store.editCell(CELL, { value: '1' });

  store.saveCell(CELL);
  await store.saveAll();

  expect(saveEntry).toHaveBeenCalledTimes(1);
});

it('keeps the version of the first keystroke when the sheet reloads', async () => {
  const { saveEntry, store } = createStore();
  store.editCell(CELL, { value: '1' });
  store.editCell({ ...CELL, result: { version: 'v9' } }, { value: '12' });

  await store.saveAll();

  expect(saveEntry).toHaveBeenCalledWith(
    expect.objectContaining({ version: null }),
  );
});

it('does not resend a conflicting value by itself', async () => {
  const { saveEntry, store } = createStore();
  saveEntry.mockResolvedValue({ error: CONFLICT_ERROR });
  store.editCell(CELL, { value: '1' });
  await store.saveCell(CELL);

  expect(await store.saveAll()).toBe(false);
  expect(saveEntry).toHaveBeenCalledTimes(1);
});

it('resends a value that did not reach the server', async () => {
  const { saveEntry, store } = createStore();
  saveEntry.mockResolvedValueOnce({ error: UNREACHABLE_ERROR });
  store.editCell(CELL, { value: '1' });
  await store.saveCell(CELL);

  expect(await store.saveAll()).toBe(true);
  expect(saveEntry).toHaveBeenCalledTimes(2);
});

it('clears a saved result when its field is emptied', async () => {
  const { saveEntry, store } = createStore();
  store.editCell({ ...CELL, result: { version: 'v1' } }, { value: ' ' });

  await store.saveAll();

  expect(saveEntry).toHaveBeenCalledWith(
    expect.objectContaining({ value: null, version: 'v1' }),
  );
});

it('sends nothing when a field without a result is emptied', async () => {
  const { saveEntry, store } = createStore();
  store.editCell(CELL, { value: '' });

  expect(await store.saveAll()).toBe(true);
  expect(saveEntry).not.toHaveBeenCalled();
});
