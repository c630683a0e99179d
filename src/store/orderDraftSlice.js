import { createSlice, nanoid } from '@reduxjs/toolkit';

import { signedOut, userIdentified } from './sessionSlice';

export const STEP = { farm: 0, samples: 1, dispatch: 2, review: 3 };

/**
 * @typedef {object} DraftSample
 * @property {number} id
 * @property {number} groupId
 * @property {string} animalRef
 * @property {string} [animalId] A known animal of the draft's farm and the group's species.
 * @property {boolean} [isLot]
 */

/**
 * @typedef {object} OrderDraft
 * @property {string | null} ownerId The user's ID; null when no draft is open.
 * @property {string | null} idempotencyKey Constant across edits and retries.
 * @property {number} step A value of `STEP`.
 * @property {string | null} farmId
 * @property {{ id: number, species: string | null, sampleType: string | null, analysisCodes: string[] }[]} groups
 * @property {number} activeGroupId
 * @property {DraftSample[]} samples In tube order.
 * @property {string} animalInput Text that has been typed but not added to `samples`.
 * @property {string | null} dispatchDate YYYY-MM-DD.
 * @property {string} notes
 * @property {Record<string, string>} errors Messages by field name, or by `buildErrorKey`.
 * @property {string[]} removedAnalysisNames Analyses of the repeated order that are no longer offered.
 * @property {number} lastId The last ID assigned to a group or sample.
 */

function createGroup(id, species) {
  return { id, species, sampleType: null, analysisCodes: [] };
}

/** @type {OrderDraft} */
const initialState = {
  ownerId: null,
  idempotencyKey: null,
  step: STEP.farm,
  farmId: null,
  groups: [createGroup(1, null)],
  activeGroupId: 1,
  samples: [],
  animalInput: '',
  dispatchDate: null,
  notes: '',
  errors: {},
  removedAnalysisNames: [],
  lastId: 1,
};

/** The key in `errors` of a field of the group or sample with this `id`. */
export function buildErrorKey(id, field) {
  return `${id}.${field}`;
}

function findById(items, id) {
  return items.find(item => item.id === id);
}

export function getActiveGroup(draft) {
  return findById(draft.groups, draft.activeGroupId);
}

/** Equal for groups with the same species, sample type and analyses. */
export function getGroupKey({ species, sampleType, analysisCodes }) {
  return [species, sampleType, ...[...analysisCodes].sort()].join();
}

/** An `animalId` is valid for one farm and species only. */
function removeAnimalIds(samples) {
  samples.forEach(sample => delete sample.animalId);
}

function prepareIdempotencyKey(payload) {
  return { payload: { ...payload, idempotencyKey: nanoid() } };
}

export const orderDraftSlice = createSlice({
  name: 'orderDraft',
  initialState,
  reducers: {
    /** Resumes the draft of `ownerId`, and replaces that of any other user. */
    draftOpened: {
      prepare: prepareIdempotencyKey,
      reducer: (state, { payload }) =>
        state.ownerId === payload.ownerId
          ? state
          : { ...initialState, ...payload },
    },
    draftReplaced: {
      prepare: prepareIdempotencyKey,
      reducer: ({ ownerId }, { payload }) => ({
        ...initialState,
        ...payload,
        ownerId,
      }),
    },
    draftCleared: () => initialState,
    idempotencyKeyRenewed: {
      prepare: prepareIdempotencyKey,
      reducer(state, { payload }) {
        state.idempotencyKey = payload.idempotencyKey;
      },
    },
    stepOpened(state, { payload: step }) {
      state.step = step;
    },
    farmSelected(state, { payload: farm }) {
      const [firstGroup] = state.groups;
      const isUnused = !firstGroup.sampleType && state.samples.length === 0;
      if (farm.id !== state.farmId && isUnused) {
        firstGroup.species = farm.species[0];
      }
      if (farm.id !== state.farmId) {
        removeAnimalIds(state.samples);
      }
      state.farmId = farm.id;
      delete state.errors.farmId;
    },
    /** @param {{ payload: { field: 'animalInput' | 'dispatchDate' | 'notes', value: string } }} action */
    fieldChanged(state, { payload: { field, value } }) {
      state[field] = value;
      delete state.errors[field];
    },
    groupAdded(state) {
      state.lastId += 1;
      state.groups.push(
        createGroup(state.lastId, getActiveGroup(state).species),
      );
      state.activeGroupId = state.lastId;
    },
    groupSelected(state, { payload: groupId }) {
      state.activeGroupId = groupId;
    },
    activeGroupChanged(state, { payload: changes }) {
      const group = getActiveGroup(state);
      if (changes.species && changes.species !== group.species) {
        removeAnimalIds(
          state.samples.filter(sample => sample.groupId === group.id),
        );
      }
      Object.assign(group, changes);
      delete state.errors[buildErrorKey(group.id, 'sampleType')];
      delete state.errors[buildErrorKey(group.id, 'analysisCodes')];
    },
    activeGroupRemoved(state) {
      const groupId = state.activeGroupId;
      state.groups = state.groups.filter(group => group.id !== groupId);
      state.samples = state.samples.filter(
        sample => sample.groupId !== groupId,
      );
      state.activeGroupId = state.groups[state.groups.length - 1].id;
      state.animalInput = '';
      delete state.errors.animalInput;
    },
    /** Appends `{ animalRef, animalId?, isLot? }` items to the active group. */
    samplesAdded(state, { payload: animals }) {
      animals.forEach(animal => {
        state.lastId += 1;
        state.samples.push({
          ...animal,
          id: state.lastId,
          groupId: state.activeGroupId,
        });
      });
      delete state.errors[buildErrorKey(state.activeGroupId, 'samples')];
    },
    sampleRemoved(state, { payload: sampleId }) {
      state.samples = state.samples.filter(sample => sample.id !== sampleId);
      delete state.errors.animalInput;
    },
    /** Sample IDs ascend in tube order, so sorting restores the index. */
    sampleRestored(state, { payload: sample }) {
      state.samples.push(sample);
      state.samples.sort((first, second) => first.id - second.id);
      delete state.errors[buildErrorKey(sample.groupId, 'samples')];
    },
    /** A different `animalRef` is a different animal, so the sample loses its identity. */
    sampleRenamed(state, { payload: { sampleId, animalRef } }) {
      const sample = findById(state.samples, sampleId);
      if (sample.animalRef !== animalRef) {
        sample.animalRef = animalRef;
        delete sample.animalId;
        delete sample.isLot;
        delete state.errors[buildErrorKey(sampleId, 'animalRef')];
      }
    },
    /** Moves the sample to the group with these analyses, created if needed. Its tube index stays. */
    sampleAnalysesChanged(state, { payload: { sampleId, analysisCodes } }) {
      const sample = findById(state.samples, sampleId);
      const sourceGroup = findById(state.groups, sample.groupId);
      const newGroup = { ...sourceGroup, id: state.lastId + 1, analysisCodes };
      const key = getGroupKey(newGroup);
      if (key === getGroupKey(sourceGroup)) {
        return;
      }
      const existingGroup = state.groups.find(
        group => getGroupKey(group) === key,
      );
      if (!existingGroup) {
        state.groups.push(newGroup);
        state.lastId = newGroup.id;
      }
      sample.groupId = (existingGroup ?? newGroup).id;
      delete state.errors[buildErrorKey(sample.groupId, 'samples')];
      if (!state.samples.some(({ groupId }) => groupId === sourceGroup.id)) {
        state.groups = state.groups.filter(({ id }) => id !== sourceGroup.id);
        state.activeGroupId = sample.groupId;
      }
    },
    /** Records the messages, and opens the step and group of the first one. */
    errorsFound(state, { payload: errors }) {
      errors.forEach(({ key, message }) => {
        state.errors[key] = message;
      });
      state.step = errors[0].step;
      state.activeGroupId = errors[0].groupId ?? state.activeGroupId;
    },
  },
  // An expired session keeps the draft.
  extraReducers: builder =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(userIdentified, (state, { payload: userId }) =>
        state.ownerId === userId ? state : initialState,
      ),
  selectors: {
    selectDraft: state => state,
    selectActiveGroup: getActiveGroup,
    selectHasDraftContent: state =>
      state.samples.length > 0 ||
      state.animalInput.trim() !== '' ||
      state.groups.some(group => group.sampleType !== null),
  },
});

export const {
  draftOpened,
  draftReplaced,
  draftCleared,
  idempotencyKeyRenewed,
  stepOpened,
  farmSelected,
  fieldChanged,
  groupAdded,
  groupSelected,
  activeGroupChanged,
  activeGroupRemoved,
  samplesAdded,
  sampleRemoved,
  sampleRestored,
  sampleRenamed,
  sampleAnalysesChanged,
  errorsFound,
} = orderDraftSlice.actions;
export const { selectDraft, selectActiveGroup, selectHasDraftContent } =
  orderDraftSlice.selectors;
