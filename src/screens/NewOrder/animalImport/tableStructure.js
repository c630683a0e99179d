import { readTable } from '../../../utils/readTable';
import { isScientificNotation, normalizeAnimalRef } from './animalRefRules';

// The header patterns match a cell without its spaces and punctuation.
const ID_HEADER =
  /^(animals?|cow|ear|electronic|visual|official|national|management)?(e?ids?|vid|rfid|nlis(id)?|tags?(ids?)?|(micro)?chip|transponder)(no|nr|number)?$|^(animals?|lots?)(no|nr|number|ref)?$/;
const NAME_HEADER = /^(animal)?names?$/;
const OTHER_HEADER = /^(date|time|datetime|notes?|comments?|weight|sex|breed)$/;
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

function isTag(cell) {
  return TAG.test(normalizeAnimalRef(cell)) || isScientificNotation(cell);
}

function isDateOrTime(cell) {
  return DATE_OR_TIME.test(cell);
}

function isMajority(values, predicate) {
  return values.filter(predicate).length * 2 > values.length;
}

function countFilledCells(row) {
  return row.cells.filter(Boolean).length;
}

function listValues(rows, columnIndex) {
  return rows.map(row => getCell(row, columnIndex)).filter(Boolean);
}

/** The number of rows up to the last one that names a known column, or 0. */
function countNamedHeaderRows(rows) {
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
  const namedRowCount = countNamedHeaderRows(rows);
  if (namedRowCount > 0) {
    return { rowCount: namedRowCount, isAmbiguous: false };
  }
  const hasTag = row => row.cells.some(isTag);
  const hasDigit = row => /\d/.test(row.cells.join(''));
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

/**
 * Reads `text`, and lists the layouts that it could have: 'columns' (a table),
 * 'lines' (one ID per line, commas included) and 'cells' (every cell is an ID).
 */
export function readLayouts(text) {
  const table = readTable(text);
  const cells = table.rows.flatMap(row => row.cells);
  const readLines = () => readTable(text, { delimiter: null }).rows;

  if (table.delimiter === null) {
    const delimiter = cells
      .filter(cell => !isScientificNotation(cell))
      .join('\n')
      .match(/[,;](?=[^\s,;])/)?.[0];
    return delimiter && !text.includes('"')
      ? { lines: table.rows, columns: readTable(text, { delimiter }).rows }
      : { lines: table.rows };
  }
  const isDecimalComma = row =>
    row.cells.length === 1 || isScientificNotation(row.cells.join(','));
  if (table.delimiter === ',' && table.rows.every(isDecimalComma)) {
    return { lines: table.rows.map(row => joinCells(row, ',')) };
  }
  if (countNamedHeaderRows(table.rows) > 0 && cells.some(isTag)) {
    return { columns: table.rows };
  }
  if (cells.some(isDateOrTime)) {
    return { columns: table.rows };
  }

  const isProse =
    table.delimiter !== '\t' &&
    !text.includes('"') &&
    text
      .split(table.delimiter)
      .slice(1)
      .every(part => part.startsWith(' '));
  const isList =
    table.rows.some(row => countFilledCells(row) > 1) &&
    (table.rows.length === 1 || cells.filter(Boolean).every(isTag));
  return {
    ...(isProse && { lines: readLines() }),
    ...(isList && { cells: table.rows.flatMap(splitCells) }),
    columns: table.rows,
  };
}

function joinCells(row, delimiter) {
  return { ...row, cells: [row.cells.join(delimiter)] };
}

function splitCells(row) {
  return row.cells.filter(Boolean).map(cell => ({ ...row, cells: [cell] }));
}
