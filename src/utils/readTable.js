import Papa from 'papaparse';

export const MAX_TABLE_BYTE_COUNT = 1_000_000;
export const OVERSIZED_TABLE_MESSAGE =
  'This is too large to import (over 1 MB). Save only the rows that you need, and try again.';

const MAX_LINE_COUNT = 5000;
const MAX_COLUMN_COUNT = 400;
// In order of precedence: a tab or semicolon table may contain decimal commas.
const DELIMITERS = ['\t', ';', ','];
const SEPARATOR_DIRECTIVE = /^"?sep=(.)"?[\t;, ]*(?=\n|$)/i;
// Chat apps copy a table with its Markdown fence.
const CODE_FENCE = /^```\w*$/gm;
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTER = /[\u0000-\u0008\u000e-\u0019]/;
const SAVE_AS_HINT =
  'Save it as "CSV UTF-8", or copy the cells and paste them.';

/** @typedef {{ lineNumber: number, cells: string[] }} TableRow */

/** Input that `readTable` refuses. `message` is written for the user. */
export class TableError extends Error {}

function countLines(text) {
  return text.split('\n').length;
}

function assertPlainText(text) {
  if (CONTROL_CHARACTER.test(text)) {
    throw new TableError(
      `This looks like a workbook or UTF-16 text, which cannot be imported. ${SAVE_AS_HINT}`,
    );
  }
  const replacementIndex = text.indexOf('\ufffd');
  if (replacementIndex >= 0) {
    throw new TableError(
      `Line ${countLines(text.slice(0, replacementIndex))} has a character that could not be read, because the text is not UTF-8. ${SAVE_AS_HINT}`,
    );
  }
  if (countLines(text.trimEnd()) > MAX_LINE_COUNT) {
    throw new TableError(
      `This has more than ${MAX_LINE_COUNT} lines. Keep only the rows that you need, and try again.`,
    );
  }
}

/** Splits `text` on `delimiter`. A null `delimiter` gives one cell per row. */
function splitRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, {
    // assertPlainText guarantees that `text` contains no NUL.
    delimiter: delimiter ?? '\0',
    newline: '\n',
  });
  let nextLineNumber = 1;
  const rows = data.map(cells => {
    const lineNumber = nextLineNumber;
    nextLineNumber += countLines(cells.join(''));
    return { lineNumber, cells: cells.map(cell => cell.trim()) };
  });
  return {
    rows: rows.filter(row => row.cells.some(Boolean)),
    quoteErrorLineNumber: errors[0] && rows[errors[0].row].lineNumber,
  };
}

function evaluateDelimiter(text, delimiter) {
  const { rows, quoteErrorLineNumber } = splitRows(text, delimiter);
  const isSplit = row => row.cells.length > 1;
  const splitRowCount = rows.filter(isSplit).length;
  const bodyRowCount = rows.length - rows.findIndex(isSplit);
  // In prose, such as "House 3, pen 2", a space follows every comma or semicolon.
  const isProse = delimiter !== '\t' && !RegExp(`${delimiter}(?! )`).test(text);
  const isTableBelowTitle =
    !isProse && splitRowCount > 1 && splitRowCount * 2 > bodyRowCount;
  return {
    delimiter,
    splitRowCount,
    isUnreliable: isProse || Boolean(quoteErrorLineNumber),
    isTable: splitRowCount * 2 > rows.length || isTableBelowTitle,
  };
}

function detectDelimiter(text) {
  const candidates = DELIMITERS.map(delimiter =>
    evaluateDelimiter(text, delimiter),
  ).filter(candidate => candidate.isTable);
  const isOutranked = candidate =>
    candidate.isUnreliable &&
    candidates.some(other => other.splitRowCount > candidate.splitRowCount);
  const winner = candidates.find(candidate => !isOutranked(candidate));
  return winner?.delimiter ?? (text.includes('\t') ? '\t' : null);
}

/**
 * Reads pasted text or the text of a CSV file. Cells are trimmed and empty rows
 * are omitted; title and header rows are kept. `lineNumber` starts at 1.
 *
 * @param {string} text
 * @param {{ delimiter?: string | null }} [options] Overrides the detected delimiter.
 * @returns {{ rows: TableRow[], delimiter: string | null }} `delimiter` is null for a single column.
 * @throws {TableError} For oversized, binary or misdecoded text, and for unbalanced quotes.
 */
export function readTable(text, options = {}) {
  if (text.length > MAX_TABLE_BYTE_COUNT) {
    throw new TableError(OVERSIZED_TABLE_MESSAGE);
  }
  const normalizedText = text.replace(/\ufeff/g, '').replace(/\r\n?/g, '\n');
  assertPlainText(normalizedText);

  const body = normalizedText
    .replace(SEPARATOR_DIRECTIVE, '')
    .replace(CODE_FENCE, '');
  const declaredDelimiter = normalizedText.match(SEPARATOR_DIRECTIVE)?.[1];
  const { delimiter = declaredDelimiter ?? detectDelimiter(body) } = options;
  const { rows, quoteErrorLineNumber } = splitRows(body, delimiter);
  if (quoteErrorLineNumber) {
    throw new TableError(
      `Line ${quoteErrorLineNumber} has a quotation mark (") that is misplaced or never closed. Correct it, and try again.`,
    );
  }
  const wideRow = rows.find(row =>
    row.cells.slice(MAX_COLUMN_COUNT).some(Boolean),
  );
  if (wideRow) {
    throw new TableError(
      `Line ${wideRow.lineNumber} has more than ${MAX_COLUMN_COUNT} columns. Keep only the columns that you need, and try again.`,
    );
  }
  return { rows, delimiter };
}
