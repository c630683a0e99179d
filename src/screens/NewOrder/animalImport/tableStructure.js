import { isScientificNotation, normalizeAnimalRef } from '../sampleRules';

// The header patterns match a cell without its spaces and punctuation.
const ID_HEADER =
  /^(animals?|cow|ear|electronic|visual|official|national|management)?(e?ids?|vid|rfid|nlis(id)?|tags?(ids?)?|(micro)?chip|transponder)(no|nr|number)?$|^(animals?|lots?)(no|nr|number|ref)?$/;
const NAME_HEADER = /^(animal)?names?$/;
const OTHER_HEADER = /^(date|time|datetime|notes?|comments?|weight|sex|breed)$/;
// Column names that are also names of animals.
const AMBIGUOUS_HEADER = /^(chip|tag|cow)$/;
const TAG = /^(\d{15}|[a-z]{2}\d{8,14})$/;
const DATE_OR_TIME =
  /^(\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{2,4}|\d\d?:\d\d)(?!\d)/;
const WORD = /[a-zà-ÿ]{3}/i;
const MAX_HEADER_ROW_COUNT = 20;

export function getCell(row, columnIndex) {
  return row.cells[columnIndex] ?? '';
}

function matchesHeader(cell, pattern) {
  return pattern.test(cell.toLowerCase().replace(/[\s_.:#*-]/g, ''));
}

export function isTag(cell) {
  return TAG.test(normalizeAnimalRef(cell)) || isScientificNotation(cell);
}

export function isDateOrTime(cell) {
  return DATE_OR_TIME.test(cell);
}

function isMajority(values, predicate) {
  return values.filter(predicate).length * 2 > values.length;
}

export function countFilledCells(row) {
  return row.cells.filter(Boolean).length;
}

function listValues(rows, columnIndex) {
  return rows.map(row => getCell(row, columnIndex)).filter(Boolean);
}

/** The number of rows up to the last one that names a known column, or 0. */
export function countNamedHeaderRows(rows) {
  const firstRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const firstTagIndex = firstRows.findIndex(row => row.cells.some(isTag));
  const headerFlags = firstRows
    .slice(0, firstTagIndex < 0 ? undefined : firstTagIndex)
    .map(
      ({ cells }) =>
        !cells.some(cell => /^\d/.test(cell)) &&
        cells.some(cell =>
          [ID_HEADER, NAME_HEADER, OTHER_HEADER].some(pattern =>
            matchesHeader(cell, pattern),
          ),
        ),
    );
  const firstIndex = headerFlags.indexOf(true);
  return firstIndex + (headerFlags[firstIndex + 1] ? 2 : 1);
}

/**
 * `rowCount` counts the title and header rows. With `isAmbiguous`, they differ
 * from the rest but may be animals.
 *
 * @returns {{ rowCount: number, isAmbiguous: boolean }}
 */
export function detectHeader(rows) {
  const hasTag = row => row.cells.some(isTag);
  const hasDigit = row => /\d/.test(row.cells.join(''));
  const namedRowCount = countNamedHeaderRows(rows);
  if (namedRowCount > 0) {
    const headerRow = rows[namedRowCount - 1];
    const isAmbiguous =
      countFilledCells(headerRow) === 1 &&
      !isMajority(rows.slice(namedRowCount), hasTag) &&
      (namedRowCount > 1 ||
        matchesHeader(headerRow.cells[0], AMBIGUOUS_HEADER));
    return { rowCount: namedRowCount, isAmbiguous };
  }
  const isText = row =>
    WORD.test(row.cells.join(' ')) &&
    !hasTag(row) &&
    (!hasDigit(row) || /:|\d{4}/.test(row.cells[0]));
  const isTagList = isMajority(rows.slice(1), hasTag);
  const bodyIndex = rows.findIndex(row =>
    isTagList ? hasTag(row) || !WORD.test(row.cells.join(' ')) : !isText(row),
  );
  if (bodyIndex <= 0) {
    return { rowCount: 0, isAmbiguous: false };
  }
  const bodyRows = rows.slice(bodyIndex);
  const isTitleOfTable =
    rows.slice(0, bodyIndex).every(row => countFilledCells(row) === 1) &&
    bodyRows.every(row => row.cells.some(isDateOrTime));
  return { rowCount: bodyIndex, isAmbiguous: !isTitleOfTable };
}

/** The columns that hold a value, each with its header cell and first value. */
export function listColumns(headerRow, bodyRows) {
  const filledIndexes = new Set(
    bodyRows.flatMap(row =>
      row.cells.flatMap((cell, index) => (cell ? [index] : [])),
    ),
  );
  return [...filledIndexes]
    .sort((first, second) => first - second)
    .map(index => ({
      index,
      header: headerRow ? getCell(headerRow, index) : '',
      values: listValues(bodyRows, index),
    }));
}

/** The index of the one column that holds the IDs, or null when several could. */
export function detectIdColumn(columns) {
  const filters = [
    column => matchesHeader(column.header, ID_HEADER),
    column => isMajority(column.values, isTag),
    column => /^(eid|rfid)/i.test(column.header),
    column => !isMajority(column.values, isDateOrTime),
  ];
  const candidates = filters.reduce(
    (remaining, filter) =>
      remaining.some(filter) ? remaining.filter(filter) : remaining,
    columns,
  );
  return candidates.length === 1 ? candidates[0].index : null;
}
