import { premiumField } from '@buriti/contracts/staff/catalogue';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@buriti/contracts/staff/importColumns';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import writeExcelFile, { type SheetData } from 'write-excel-file/node';
import { createMoneyParser } from '../cells/numbers';
import { listCsvTables } from './csv';
import { openFile } from './openFile';
import { readRecords } from './readRecords';

const HEADER = ['tipo_cirurgia', 'premio', 'nome'];

/** Reads an insurance file. Returns one string a row: its line and its result. */
async function readRows(content: string | Uint8Array): Promise<string[]> {
  const file = await openFile('insurance', Buffer.from(content));
  const batches = readRecords(file, (row) => [
    row.readRequired('tipo_cirurgia', String),
    row.readRequired('premio', createMoneyParser(premiumField)) / 100,
    row.readOptional('nome', String),
  ]);
  const rows: string[] = [];
  for await (const results of batches) {
    for (const result of results) {
      if (result.status === 'parsed') rows.push(`${result.line}: ${result.values.join('|')}`);
      if (result.status === 'refused') rows.push(`${result.refusal.line}: ${result.refusal.cause}`);
    }
  }
  return rows;
}

function buildWorkbook(...sheets: SheetData[]): Promise<Buffer> {
  return writeExcelFile(sheets.map((data, index) => ({ sheet: `Aba ${index + 1}`, data }))).toBuffer();
}

/** Builds a workbook with a header, followed by rows that write-excel-file cannot produce. */
async function buildWorkbookWithXml(rowXml: string): Promise<Uint8Array> {
  const entries = Object.entries(unzipSync(await buildWorkbook([HEADER])));
  const appendRow = (entry: Uint8Array) =>
    strToU8(strFromU8(entry).replace('</sheetData>', `${rowXml}</sheetData>`));
  return zipSync(Object.fromEntries(entries.map(([name, entry]) => [name, appendRow(entry)])));
}

describe('CSV files', () => {
  it.each([';', ',', '\t'])('reads the delimiter %j', async (delimiter) => {
    expect(await readRows(Papa.unparse([HEADER, ['a', '10,5', 'b; c']], { delimiter }))).toEqual([
      '2: a|10.5|b; c',
    ]);
  });

  it.each([
    ['windows-1252', false],
    ['utf-8', false],
    ['utf-8', true],
    ['utf-16le', true],
  ])('reads %s (byte order mark: %s)', async (encoding, addBOM) => {
    const bytes = iconv.encode('Tipo de cirurgia;Prêmio (R$)\r\nhérnia;10\r\n', encoding, { addBOM });
    expect(await readRows(bytes)).toEqual(['2: hérnia|10|']);
  });

  it.each(['windows-1252', 'utf-8'])('reads %s whose first accent comes after 300 kB', async (encoding) => {
    const text = `tipo_cirurgia;premio\n${`${'a'.repeat(97)};1\n`.repeat(3000)}hérnia;10\n`;
    expect((await readRows(iconv.encode(text, encoding))).at(-1)).toBe('3002: hérnia|10|');
  });

  it('skips the titles, repeated headers and footers of a paged report', async () => {
    const page = 'Seguro 2030;;\n;;\nName;Premium;Surgery type\nA;10;a\nPágina 1;;\n';
    expect(await readRows(`sep=;\n${page}${page}Total;20;\n`)).toEqual(['5: a|10|A', '10: a|10|A']);
  });

  it('skips a total that would pass for a row', async () => {
    expect(await readRows('tipo_cirurgia;premio\na;10\nTotal;10')).toEqual(['2: a|10|']);
  });

  it('removes the markers that force a cell to be text', async () => {
    expect(await readRows(`tipo_cirurgia;premio\n="007";1\n'008;2`)).toEqual(['2: 007|1|', '3: 008|2|']);
  });

  it('does not take a faulty row for a footer because of its first word', async () => {
    expect(await readRows('nome;premio;tipo_cirurgia\nTotal de joelho;;joelho')).toEqual(['2: required']);
  });

  it('follows a second header that orders the columns differently', async () => {
    expect(await readRows('tipo_cirurgia;premio\na;1\n\uFEFFpremio;tipo_cirurgia\r\n2;b')).toEqual([
      '2: a|1|',
      '4: b|2|',
    ]);
  });

  it('refuses a row whose duplicate columns disagree', async () => {
    expect(await readRows('tipo_cirurgia;premio;Prêmio\na;1;1\nb;;2\nc;3;4')).toEqual([
      '2: a|1|',
      '3: b|2|',
      '4: conflicting_columns',
    ]);
  });

  it('refuses only the line with an unclosed quote', async () => {
    expect(await readRows('tipo_cirurgia;premio;nome\na;1;"A\nb;2;B\nc;3;"C"')).toEqual([
      '2: unclosed_quote',
      '3: b|2|B',
      '4: c|3|C',
    ]);
  });

  it.each(['a,10,50,A', 'a,10,50,'])('refuses the unquoted decimal comma in %s', async (line) => {
    expect(await readRows(`${HEADER.join()}\n${line}`)).toEqual(['2: shifted_columns']);
  });

  it('accepts a trailing delimiter', async () => {
    expect(await readRows('tipo_cirurgia;premio\na;10;')).toEqual(['2: a|10|']);
  });

  it('returns every cell with its true line, wherever a chunk ends', () => {
    const cell = fc.string({ unit: fc.constantFrom('a', 'é', ' ', '"', ';', ',', '\n', 'x'.repeat(500)) });
    const anyRows = fc.array(fc.tuple(cell, cell, cell), { minLength: 50, maxLength: 150 });
    fc.assert(
      fc.property(anyRows, (rows) => {
        const [semicolonTable] = listCsvTables(Buffer.from(Papa.unparse(rows, { delimiter: ';' })), 'utf-8');
        let nextLine = 1;
        const expected = rows.map((cells) => {
          const line = nextLine;
          nextLine += cells.join().split('\n').length;
          return { line, cells };
        });
        const parsedRows = [...(semicolonTable?.readBatches() ?? [])].flat();
        expect(parsedRows.filter(({ cells }) => cells.length > 1)).toEqual(expected);
      }),
      { seed: 5, numRuns: 40 },
    );
  });
});

describe('XLSX files', () => {
  it('finds the sheet with the header and reports row numbers', async () => {
    const workbook = await buildWorkbook([['Leia-me']], [['Seguro'], [], HEADER, ['a', 10.5, 'Hérnia']]);
    expect(await readRows(workbook)).toEqual(['4: a|10.5|Hérnia']);
  });

  it('refuses a formula error instead of reading it as blank', async () => {
    const row =
      '<row r="2"><c r="A2"><v>1</v></c><c r="B2"><v>2</v></c><c r="C2" t="e"><v>#REF!</v></c></row>';
    expect(await readRows(await buildWorkbookWithXml(row))).toEqual(['2: formula_error']);
  });
});

describe('unreadable files', () => {
  it.each<[string, string, () => string | Uint8Array | Promise<Uint8Array>]>([
    ['an empty file', 'no_rows', () => ''],
    ['a header alone', 'no_rows', () => HEADER.join()],
    ['a file of another kind', 'missing_columns', () => 'cpf;email\n1;a'],
    ['a PDF', 'unsupported_format', () => '%PDF-1.7\n1 0 obj\n<<>>'],
    ['an .xls file', 'legacy_workbook', () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex')],
    [
      'a truncated workbook',
      'corrupt_workbook',
      async () => (await buildWorkbook([HEADER])).subarray(0, 900),
    ],
    [
      'two sheets with the header',
      'several_sheets',
      () => buildWorkbook([HEADER, ['a', 1]], [HEADER, ['b', 2]]),
    ],
    [
      'an archive that unpacks to 110 MB',
      'workbook_too_large',
      () => zipSync({ 'a.xml': new Uint8Array(110 * 2 ** 20) }, { level: 1 }),
    ],
    [
      'a stray value in the last cell of a sheet',
      'workbook_too_large',
      () => buildWorkbookWithXml('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    ],
    ['a line of 2 MB', 'line_too_long', () => ';'.repeat(2 * 2 ** 20)],
    ['too many rows', 'too_many_rows', () => `tipo_cirurgia;premio\n${'a;1\n'.repeat(MAX_IMPORT_ROWS + 1)}`],
    [
      '1,001 misplaced quotes',
      'too_many_quote_errors',
      () => `tipo_cirurgia;premio\n${'"a"b;1\n'.repeat(1001)}`,
    ],
    ['too many bytes', 'file_too_large', () => new Uint8Array(MAX_IMPORT_BYTES + 1)],
  ])('refuses %s as %s', async (_description, expectedCode, buildContent) => {
    await expect(readRows(await buildContent())).rejects.toMatchObject({ code: expectedCode });
  });
});
