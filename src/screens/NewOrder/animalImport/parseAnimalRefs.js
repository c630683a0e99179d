import { TableError } from '../../../utils/readTable';
import { findRefusalCause, normalizeAnimalRef } from '../sampleRules';
import { readLayouts } from './readLayouts';
import {
  countFilledCells,
  detectHeader,
  detectIdColumn,
  getCell,
  isTag,
  listColumns,
} from './tableStructure';

const TOTAL_ROW =
  /^(totals?|count|sum)( (animals|records|tags|head))?[: ]*\d*$/i;
// Exports write ="0042" so that a spreadsheet keeps the leading zeros.
const TEXT_FORMULA = /^="(.*)"$/;
const ZERO_WIDTH_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060]/g;

/**
 * @typedef {object} AnimalList
 * @property {string | null} error Why the whole text is refused.
 * @property {'layout' | 'hasHeader' | 'columnIndex' | null} question The choice that the user must make. Until then, `animals` is empty.
 * @property {string[]} layouts The keys of `readLayouts`.
 * @property {string} [layout]
 * @property {boolean} [hasHeader]
 * @property {import('../../../utils/readTable').TableRow[]} headerRows The rows that `hasHeader` omits.
 * @property {{ index: number, header: string, values: string[] }[]} columns
 * @property {number} [columnIndex]
 * @property {{ lineNumber: number, animalRef: string, isInOrder: boolean, repeatedLineNumber?: number }[]} animals
 * @property {{ lineNumber: number, cause: string }[]} refusedLines
 */

/** @type {AnimalList} */
const EMPTY_LIST = {
  error: null,
  question: null,
  layouts: [],
  headerRows: [],
  columns: [],
  animals: [],
  refusedLines: [],
};

function cleanCell(cell) {
  return cell
    .replace(TEXT_FORMULA, '$1')
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

function hasExtraCells(row, headerRow) {
  return (
    headerRow !== null &&
    countFilledCells(headerRow) > 1 &&
    row.cells.slice(headerRow.cells.length).some(Boolean)
  );
}

function findRowCause(row, headerRow, animalRef) {
  // An unquoted delimiter may have split the ID, which cannot happen to a tag.
  if (hasExtraCells(row, headerRow) && !isTag(animalRef)) {
    return 'There are more values than headings. Put an ID that has a comma in quotation marks.';
  }
  if (TOTAL_ROW.test(row.cells[0])) {
    return `“${row.cells[0].slice(0, 20)}” is a total, not an animal.`;
  }
  const isRepeatedHeader = row.cells.join() === headerRow?.cells.join();
  return isRepeatedHeader ? 'This repeats the heading.' : null;
}

function readColumn({ bodyRows, headerRow, columnIndex, existingRefs }) {
  const existingKeys = new Set(existingRefs.map(normalizeAnimalRef));
  const firstLineNumbers = new Map();
  const animals = [];
  const refusedLines = [];
  bodyRows.forEach(row => {
    const { lineNumber } = row;
    const animalRef = cleanCell(getCell(row, columnIndex));
    const cause =
      findRowCause(row, headerRow, animalRef) ?? findRefusalCause(animalRef);
    if (cause) {
      refusedLines.push({ lineNumber, cause });
      return;
    }
    const key = normalizeAnimalRef(animalRef);
    const repeatedLineNumber = firstLineNumbers.get(key);
    firstLineNumbers.set(key, repeatedLineNumber ?? lineNumber);
    const isInOrder = existingKeys.has(key);
    animals.push({ lineNumber, animalRef, isInOrder, repeatedLineNumber });
  });
  return { animals, refusedLines };
}

function parseRows(rows, choices) {
  const header = detectHeader(rows);
  const candidateRows = rows.slice(0, Math.max(header.rowCount, 1));
  if (header.isAmbiguous && choices.hasHeader === undefined) {
    return { question: 'hasHeader', headerRows: candidateRows };
  }
  const { hasHeader = header.rowCount > 0, existingRefs = [] } = choices;
  const bodyRows = hasHeader ? rows.slice(candidateRows.length) : rows;
  const headerRow = hasHeader ? candidateRows[candidateRows.length - 1] : null;
  const columns = listColumns(headerRow, bodyRows);
  const structure = { hasHeader, headerRows: candidateRows, columns };
  if (columns.length === 0) {
    return structure;
  }
  const columnIndex = choices.columnIndex ?? detectIdColumn(columns);
  if (columnIndex === null) {
    return { ...structure, question: 'columnIndex' };
  }
  return {
    ...structure,
    columnIndex,
    ...readColumn({ bodyRows, headerRow, columnIndex, existingRefs }),
  };
}

/**
 * Reads animal IDs from a pasted list or a tag reader's file, in their order.
 * A choice that is omitted is detected, or returned as `question`.
 *
 * @param {string} text
 * @param {{ layout?: string, hasHeader?: boolean, columnIndex?: number, existingRefs?: string[] }} [choices]
 * @returns {AnimalList}
 */
export function parseAnimalRefs(text, choices = {}) {
  try {
    const rowsByLayout = readLayouts(text);
    const layouts = Object.keys(rowsByLayout);
    if (layouts.length > 1 && !choices.layout) {
      return { ...EMPTY_LIST, layouts, question: 'layout' };
    }
    const { layout = layouts[0] } = choices;
    return {
      ...EMPTY_LIST,
      layouts,
      layout,
      ...parseRows(rowsByLayout[layout], choices),
    };
  } catch (error) {
    if (error instanceof TableError) {
      return { ...EMPTY_LIST, error: error.message };
    }
    throw error;
  }
}
