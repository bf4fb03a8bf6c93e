export const IMPORT_KINDS = ['eligibility', 'catalogue', 'slots', 'insurance'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_COLUMNS = {
  eligibility: { required: ['cpf', 'email'], optional: ['ativo'] },
  catalogue: {
    required: [
      'codigo',
      'prestador',
      'endereco',
      'bairro',
      'cidade',
      'uf',
      'latitude',
      'longitude',
      'categoria',
      'servico',
      'preco_particular',
      'preco_membro',
    ],
    optional: [
      'especialidade',
      'descricao',
      'preparo',
      'financiavel',
      'tipo_cirurgia',
      'codigo_tuss',
      'sem_horario',
      'codigo_prestador',
      'fuso',
      'telefone',
    ],
  },
  slots: { required: ['codigo', 'data', 'hora', 'vagas'], optional: [] },
  insurance: { required: ['tipo_cirurgia', 'premio'], optional: ['nome'] },
} as const satisfies Record<ImportKind, Record<'required' | 'optional', readonly string[]>>;

export type ImportColumn = (typeof IMPORT_COLUMNS)[ImportKind]['required' | 'optional'][number];

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ROWS = 250_000;
