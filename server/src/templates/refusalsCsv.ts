import { Readable } from 'node:stream';
import type { Language } from '@buriti/contracts/fields';
import { describeCause } from '@buriti/contracts/staff/importCauses';
import type { Refusal } from '@buriti/contracts/staff/imports';
import Papa from 'papaparse';

const BATCH_ROW_COUNT = 1000;
// Excel splits a CSV file by the list separator of its own locale.
const FORMATS = {
  'pt-BR': { delimiter: ';', headers: ['Linha', 'Coluna', 'Motivo'] },
  en: { delimiter: ',', headers: ['Line', 'Column', 'Cause'] },
};

function* generateCsv(refusals: Refusal[], language: Language): Generator<string> {
  const { delimiter, headers } = FORMATS[language];
  // Excel needs the byte order mark to read UTF-8.
  yield `\uFEFF${headers.join(delimiter)}\r\n`;
  for (let index = 0; index < refusals.length; index += BATCH_ROW_COUNT) {
    const rows = refusals
      .slice(index, index + BATCH_ROW_COUNT)
      .map(({ line, column, cause, value }) => [line, column, describeCause(cause, value, language)]);
    yield `${Papa.unparse(rows, { delimiter, escapeFormulae: true })}\r\n`;
  }
}

export function streamRefusalsCsv(refusals: Refusal[], language: Language): Readable {
  return Readable.from(generateCsv(refusals, language));
}
