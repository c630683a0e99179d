import * as v from 'valibot';
import { findCapacityCause, findRefusalCause } from '../sampleRules';

export const MAX_DIGIT_COUNT = 15;

const numberSchema = v.pipe(
  v.string(),
  v.trim(),
  v.regex(RegExp(`^\\d{1,${MAX_DIGIT_COUNT}}$`), 'Enter a whole number.'),
);

function countRange({ first, last }) {
  return Number(last) - Number(first) + 1;
}

/** The ID at `index` in the range. Its number has at least as many digits as `first`. */
function formatRangeRef({ name, first }, index) {
  const number = String(Number(first) + index).padStart(first.length, '0');
  // The separator keeps "House 3" + 11 distinct from "House 31" + 1 when spaces are ignored.
  const separator = name === '' || /[-/#.:_]$/.test(name) ? '' : '-';
  return `${name}${separator}${number}`;
}

export function buildRangeRefs(range) {
  return Array.from({ length: countRange(range) }, (_, index) =>
    formatRangeRef(range, index),
  );
}

function findLastNumberCause(range, remainingCount) {
  const count = countRange(range);
  return count < 1
    ? `Enter ${range.first} or a higher number.`
    : findCapacityCause(count, remainingCount);
}

function findNameCause(range) {
  return findRefusalCause(formatRangeRef(range, countRange(range) - 1));
}

function buildRangeCheck(field, findCause) {
  return v.forward(
    v.rawCheck(({ dataset, addIssue }) => {
      const message = !dataset.issues && findCause(dataset.value);
      if (message) {
        addIssue({ message });
      }
    }),
    [field],
  );
}

export function buildRangeSchema(remainingCount) {
  return v.pipe(
    v.object({
      name: v.pipe(
        v.string(),
        v.transform(name => name.replace(/\s+/g, ' ').trim()),
      ),
      first: numberSchema,
      last: numberSchema,
    }),
    buildRangeCheck('last', range =>
      findLastNumberCause(range, remainingCount),
    ),
    buildRangeCheck('name', findNameCause),
  );
}
