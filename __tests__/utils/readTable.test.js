import fc from 'fast-check';
import Papa from 'papaparse';
import { readTable, TableError } from '../../src/utils/readTable';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };

function readCells(text) {
  return readTable(text).rows.map(row => row.cells);
}

it.each([
  ['a decimal comma in a semicolon table', '1;0,45\n2;1,5', ['2', '1,5']],
  ['a decimal comma in a tab table', '1\t0,45\n2\t1,5', ['2', '1,5']],
  [
    'titles with commas',
    'Plate 1, run 2\nAnn, lab\n1;0,45\n2;1,5',
    ['2', '1,5'],
  ],
  ['a title with a semicolon', 'Plate;14\n1,a\n2,b', ['2', 'b']],
  ['more titles than rows', 'a\nb\nc\nd\nID,Value\n1,2', ['1', '2']],
  ['notes with semicolons', 'ID,Note\n1,lame; thin\n2,a; b', ['2', 'a; b']],
  ['a sep directive', 'sep=|\r\n1|a,b', ['1', 'a,b']],
  ['a Markdown fence', '```csv\n1,a\n2,b\n```', ['2', 'b']],
  ['one column with a comma', '0042\nHouse 3, pen 2', ['House 3, pen 2']],
  ['one quoted column', '"a, b"\n"c, d"', ['c, d']],
])('reads %s', (_, text, expectedLastRow) => {
  expect(readCells(text).pop()).toEqual(expectedLastRow);
});

it('counts directives, empty rows and quoted line breaks in line numbers', () => {
  const { rows } = readTable('sep=;\n;\na;"b\nc"\n\nd;e');
  expect(rows.map(row => row.lineNumber)).toEqual([3, 6]);
});

it.each([
  ['a workbook', 'PK\u0003\u0004\u0014\u0000', 'workbook'],
  ['UTF-16', Buffer.from('\ufeff42', 'utf16le').toString(), 'UTF-16'],
  ['Latin-1', Buffer.from('42\nBlå', 'latin1').toString(), 'Line 2'],
  ['an unclosed quote', '1,a\n2,"b\n3,c', 'Line 2 has a quotation mark'],
  ['oversized text', 'a'.repeat(1_000_001), 'over 1 MB'],
  ['too many lines', 'a\n'.repeat(5001), 'more than 5000 lines'],
  ['too many columns', 'a,'.repeat(401), 'more than 400 columns'],
])('refuses %s', (_, text, expectedMessage) => {
  expect(() => readTable(text)).toThrow(expectedMessage);
});

it('reads back any table with any delimiter, line end and byte-order mark', () => {
  const cell = fc.stringMatching(/^[a-z0-9å][a-z0-9 ,."]{0,8}[a-z0-9]$/);
  const table = fc.integer({ min: 2, max: 5 }).chain(width =>
    fc.array(fc.array(cell, { minLength: width, maxLength: width }), {
      minLength: 1,
    }),
  );
  const format = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r', '\r\n'),
    quotes: fc.boolean(),
  });
  const prefix = fc.constantFrom('', '\ufeff', '\n\n');
  fc.assert(
    fc.property(table, format, prefix, (rows, options, prefixText) => {
      expect(readCells(prefixText + Papa.unparse(rows, options))).toEqual(rows);
    }),
    PROPERTY_OPTIONS,
  );
});

it('returns ascending line numbers or throws TableError for any text', () => {
  const unit = fc.constantFrom(...'a1 ,;\t"\r\n', 'sep=');
  function isValidOutcome(text) {
    try {
      return readTable(text).rows.every(
        (row, index, rows) =>
          row.lineNumber > (rows[index - 1]?.lineNumber ?? 0),
      );
    } catch (error) {
      return error instanceof TableError;
    }
  }
  expect(
    fc.check(
      fc.property(fc.string({ unit, maxLength: 40 }), isValidOutcome),
      PROPERTY_OPTIONS,
    ).counterexample,
  ).toBeNull();
});
