import fs from 'node:fs';
import fc from 'fast-check';
import Papa from 'papaparse';
import { parseAnimalRefs } from '../../../src/screens/NewOrder/animalImport/parseAnimalRefs';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 300 };
const TAGS = ['982 000123456789', '982000123456790', '040000012345678'];
const PASTED_REFS = [
  'UK 123450 600001',
  '0042',
  '42',
  'House 3, pen 2',
  'Blåklocka',
];
const LINE_VARIATIONS = [
  ['as saved', text => text],
  ['with CR', text => text.replace(/\r\n?|\n/g, '\r')],
  ['with CRLF', text => text.replace(/\r\n?|\n/g, '\r\n')],
  ['with a byte-order mark', text => `\ufeff${text}`],
  ['with empty rows', text => `\n${text.replace(/\r\n?|\n/g, '\n \n')}`],
];
const TABLE_VARIATIONS = [
  ['with semicolons', text => text.replace(/,/g, ';')],
  ['with tabs', text => text.replace(/,/g, '\t')],
  ['with spaces after commas', text => text.replace(/,/g, ', ')],
  ['in lower case', text => text.toLowerCase()],
  ['with a title', text => `Session 14 at Oak Farm\n${text}`],
  ['with a padded title', text => `Herd test,,,\n,,,\n${text}`],
  ['with a sep directive', text => `sep=,\n${text}`],
  ['with a total', text => `${text}Total: 3`],
];

function readFixture(name) {
  return fs.readFileSync(`dev/testing/imports/${name}`, 'utf8');
}

function parseRefs(text, choices) {
  return parseAnimalRefs(text, choices).animals.map(animal => animal.animalRef);
}

describe.each(['animals-reader-header.csv', 'animals-reader-no-header.csv'])(
  '%s',
  name => {
    it.each([...LINE_VARIATIONS, ...TABLE_VARIATIONS])(
      'gives the tags %s',
      (_, transformText) => {
        expect(parseRefs(transformText(readFixture(name)))).toEqual(TAGS);
      },
    );

    it('reads a chosen column', () => {
      expect(parseRefs(readFixture(name), { columnIndex: 1 })).toEqual([
        '0042',
        '0044',
      ]);
    });
  },
);

it.each(LINE_VARIATIONS)('reads the pasted list %s', (_, transformText) => {
  expect(parseRefs(transformText(readFixture('animals-pasted.txt')))).toEqual(
    PASTED_REFS,
  );
});

it.each([
  [
    'a shortened number',
    readFixture('animals-damaged.txt'),
    'spreadsheet has shortened',
  ],
  [
    'a shortened number with a decimal comma',
    '0042\n9,82E+14\n9,83E+14',
    'spreadsheet has shortened',
  ],
  ['a long ID', `0042\n${'1'.repeat(61)}`, 'longer than 60'],
  ['a spreadsheet error', '0042\n#N/A', 'not an ID'],
  ['an empty ID', 'Tag,Note\n,lame\n42,', 'no ID'],
  ['an ID split by a comma', 'Lot,Note\nHouse 3, pen 2,thin', 'more values'],
])('refuses %s with its line number', (_, text, expectedCause) => {
  expect(parseAnimalRefs(text).refusedLines[0]).toEqual({
    lineNumber: 2,
    cause: expect.stringContaining(expectedCause),
  });
});

describe.each([
  [
    'House 3, pen 1\nHouse 3, pen 2',
    { layout: 'lines' },
    ['House 3, pen 1', 'House 3, pen 2'],
  ],
  ['0042, 0043, 0044', { layout: 'cells' }, ['0042', '0043', '0044']],
  ['Bella\n0042', { hasHeader: false }, ['Bella', '0042']],
  ['Bella\nChip\nRex', { hasHeader: false }, ['Bella', 'Chip', 'Rex']],
  ['Korvamerkki\n0042', { hasHeader: true }, ['0042']],
  ['1,0042\n2,0043', { columnIndex: 1 }, ['0042', '0043']],
])('ambiguous text %j', (text, choices, expectedRefs) => {
  it('returns a question and no animals', () => {
    expect(parseAnimalRefs(text)).toMatchObject({
      question: Object.keys(choices)[0],
      animals: [],
    });
  });

  it('follows the choice', () => {
    expect(parseRefs(text, choices)).toEqual(expectedRefs);
  });
});

it('keeps a name that starts like a total', () => {
  expect(parseRefs('Rex\nCount Basie')).toEqual(['Rex', 'Count Basie']);
});

it("prefers the ID heading to a column of the dams' tags", () => {
  expect(parseRefs(`Dam,Animal ID\n${TAGS[0]},0042`)).toEqual(['0042']);
});

it('marks repeats, ignoring case and spaces', () => {
  const { animals } = parseAnimalRefs('UK 12\nuk12\n42', {
    existingRefs: ['4 2'],
  });
  expect(animals).toMatchObject([
    { isInOrder: false, repeatedLineNumber: undefined },
    { isInOrder: false, repeatedLineNumber: 1 },
    { isInOrder: true },
  ]);
});

it('finds the tags of any reader file, in any column', () => {
  const tags = fc.array(fc.stringMatching(/^(\d{3} ?\d{12}|UK \d{6} \d{6})$/), {
    minLength: 1,
  });
  const delimiter = fc.constantFrom(',', ';', '\t');
  fc.assert(
    fc.property(
      tags,
      delimiter,
      fc.nat(2),
      fc.boolean(),
      (refs, separator, columnIndex, hasHeader) => {
        const insertCell = (cells, cell) => [
          ...cells.slice(0, columnIndex),
          cell,
          ...cells.slice(columnIndex),
        ];
        const rows = refs.map((ref, index) =>
          insertCell([`00${index}`, '2026-10-15'], ref),
        );
        const headerRows = hasHeader
          ? [insertCell(['VID', 'Date'], 'EID')]
          : [];
        expect(
          parseRefs(
            Papa.unparse([...headerRows, ...rows], { delimiter: separator }),
          ),
        ).toEqual(refs);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('accounts for every line of a single column', () => {
  const line = fc.oneof(
    fc.stringMatching(/^[A-Za-z0-9][A-Za-z0-9 +.#-]{0,70}$/),
    fc.constantFrom('9.82E+14', 'Tag', 'Total'),
  );
  fc.assert(
    fc.property(fc.array(line), lines => {
      const { animals, refusedLines } = parseAnimalRefs(lines.join('\n'), {
        hasHeader: false,
      });
      expect(animals.length + refusedLines.length).toBe(lines.length);
    }),
    PROPERTY_OPTIONS,
  );
});
