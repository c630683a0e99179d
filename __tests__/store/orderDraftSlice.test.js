import {
  activeGroupRemoved,
  draftCleared,
  draftOpened,
  groupAdded,
  orderDraftSlice,
  samplesAdded,
} from '../../src/store/orderDraftSlice';
import { sessionExpired, signedOut } from '../../src/store/sessionSlice';

const openDraft = ownerId => draftOpened({ ownerId });
const reduceActions = (state, ...actions) =>
  actions.reduce(orderDraftSlice.reducer, state);
const draft = reduceActions(
  undefined,
  openDraft('ann'),
  samplesAdded([{ animalRef: 'Daisy' }]),
);

it('resumes the draft and its key after an expired session', () => {
  expect(reduceActions(draft, sessionExpired(), openDraft('ann'))).toEqual(
    draft,
  );
});

it('replaces the draft of another user', () => {
  expect(reduceActions(draft, openDraft('bob')).samples).toEqual([]);
});

it('deletes the draft on sign-out', () => {
  expect(reduceActions(draft, signedOut()).samples).toEqual([]);
});

it('gives the next draft another idempotency key', () => {
  const nextDraft = reduceActions(draft, draftCleared(), openDraft('ann'));
  expect(nextDraft.idempotencyKey).not.toBe(draft.idempotencyKey);
});

it('removes only the samples of a removed group', () => {
  const { samples } = reduceActions(
    draft,
    groupAdded(),
    samplesAdded([{ animalRef: 'Bella' }]),
    activeGroupRemoved(),
  );
  expect(samples).toEqual(draft.samples);
});
