import { readTable } from '../../../utils/readTable';
import { isScientificNotation } from '../sampleRules';
import {
  countFilledCells,
  countNamedHeaderRows,
  isDateOrTime,
  isTag,
} from './tableStructure';

function joinCells(row, delimiter) {
  return { ...row, cells: [row.cells.join(delimiter)] };
}

function splitCells(row) {
  return row.cells.filter(Boolean).map(cell => ({ ...row, cells: [cell] }));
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
  const headerRow = table.rows[countNamedHeaderRows(table.rows) - 1];
  const isReaderFile = cells.some(isTag) && cells.some(isDateOrTime);
  if (isReaderFile || headerRow?.cells.length > 1) {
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
