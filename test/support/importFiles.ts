import type { ImportColumn } from '@buriti/contracts/staff/importColumns';
import type { DatabaseContext } from '@buriti/server/context';
import { COMMAND_LINE_ACTOR } from '@buriti/server/services/actors';
import { runImport, type ImportTarget } from '@buriti/server/services/imports/runImport';

export type CatalogueCells = Partial<Record<ImportColumn, string>>;

const DEFAULT_CATALOGUE_CELLS: CatalogueCells = {
  codigo: 'CARD-1',
  prestador: 'Clínica Ipê',
  endereco: 'Rua dos Ipês, 10',
  bairro: 'Pinheiros',
  cidade: 'São Paulo',
  uf: 'SP',
  latitude: '-23,5646',
  longitude: '-46,6917',
  categoria: 'Consulta',
  servico: 'Consulta com cardiologista',
  preco_particular: 'R$ 200,00',
  preco_membro: 'R$ 60,00',
};

/** Each row overrides the cells of one valid offer. The first row decides which optional columns exist. */
export function buildCatalogueCsv(rows: CatalogueCells[]): string {
  const columns = Object.keys({ ...DEFAULT_CATALOGUE_CELLS, ...rows[0] }) as ImportColumn[];
  const cells = rows.map((row) => columns.map((column) => row[column] ?? DEFAULT_CATALOGUE_CELLS[column]));
  return [columns, ...cells].map((line) => `${line.join(';')}\r\n`).join('');
}

export function importContent(context: DatabaseContext, target: ImportTarget, content: string | Buffer) {
  return runImport(context, {
    ...target,
    bytes: Buffer.from(content),
    actor: COMMAND_LINE_ACTOR,
    isDryRun: false,
  });
}
