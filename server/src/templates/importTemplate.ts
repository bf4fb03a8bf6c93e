import type { Language } from '@buriti/contracts/fields';
import { IMPORT_COLUMNS, type ImportColumn, type ImportKind } from '@buriti/contracts/staff/importColumns';
import writeExcelFile from 'write-excel-file/node';

const COLUMN_GUIDES: Record<ImportColumn, [example: string, portuguese: string, english: string]> = {
  cpf: [
    '123.456.789-09',
    'CPF da pessoa, com ou sem pontuação.',
    "The person's CPF, with or without punctuation.",
  ],
  email: [
    'ana@empresa.example',
    'E-mail corporativo, que recebe o código de ativação.',
    'The work e-mail, which receives the activation code.',
  ],
  ativo: [
    'sim',
    'Sim ou não. Em branco: quem é novo entra ativo, e os demais ficam como estão.',
    'Yes or no. If blank, a new person is active and anyone else stays as they are.',
  ],
  codigo: [
    'CARD-001',
    'Seu código para a oferta. Não pode se repetir no catálogo.',
    'Your own code for the offer, unique in the catalogue.',
  ],
  prestador: ['Clínica Aroeira', 'Nome do prestador.', 'The name of the provider.'],
  endereco: ['Rua das Aroeiras, 120', 'Rua e número.', 'Street and number.'],
  bairro: ['Pinheiros', 'Bairro do prestador.', 'The neighbourhood of the provider.'],
  cidade: ['São Paulo', 'Nome oficial do município.', 'The official name of the city.'],
  uf: ['SP', 'Sigla ou nome do estado.', 'The code or name of the state.'],
  latitude: [
    '-23,5646',
    'Em graus decimais; negativa ao sul do equador.',
    'In decimal degrees; negative south of the equator.',
  ],
  longitude: [
    '-46,6917',
    'Em graus decimais; sempre negativa no Brasil.',
    'In decimal degrees; always negative in Brazil.',
  ],
  categoria: [
    'consulta',
    'Consulta, laboratório, imagem, procedimento, cirurgia, telemedicina ou bem-estar.',
    'Consultation, lab, imaging, procedure, surgery, telemedicine or wellness.',
  ],
  servico: ['Consulta com cardiologista', 'Nome que aparece no aplicativo.', 'The name shown in the app.'],
  preco_particular: ['200,00', 'Preço sem desconto, em reais.', 'The price without discount, in reais.'],
  preco_membro: [
    '60,00',
    'Em reais. Se for zero ou maior que o particular, a oferta fica oculta.',
    'In reais. Zero, or more than the private price, hides the offer.',
  ],
  especialidade: ['Cardiologia', 'Especialidade médica.', 'The medical specialty.'],
  descricao: ['Avaliação com especialista.', 'O que o serviço inclui.', 'What the service includes.'],
  preparo: [
    'Jejum de 8 horas.',
    'O que o paciente deve fazer antes.',
    'What the patient must do beforehand.',
  ],
  financiavel: ['não', 'Sim para mostrar as opções de financiamento.', 'Yes to show the financing options.'],
  tipo_cirurgia: [
    'apendicectomia',
    'Código do tipo de cirurgia na lista do seguro.',
    'The code of the surgery type in the insurance list.',
  ],
  codigo_tuss: [
    '10101012',
    'Código do serviço na tabela TUSS.',
    'The code of the service in the TUSS table.',
  ],
  sem_horario: ['não', 'Sim para atendimento por ordem de chegada.', 'Yes for a walk-in service.'],
  codigo_prestador: [
    'AROEIRA-01',
    'Seu código para o prestador. Sem ele, valem nome, endereço e cidade juntos.',
    'Your own code for the provider. Without it, name, address and city identify the provider.',
  ],
  fuso: [
    'America/Sao_Paulo',
    'Só quando for diferente do fuso da capital do estado.',
    'Only if it differs from the time zone of the state capital.',
  ],
  telefone: ['(11) 3000-1200', 'Telefone com DDD.', 'Phone number with area code.'],
  data: ['31/03/2030', 'Dia, mês e ano.', 'Day, month and year.'],
  hora: ['09:30', 'Hora local do prestador.', "The provider's local time."],
  vagas: [
    '3',
    'Total de vagas do horário, contando as já agendadas.',
    'All seats of the slot, including those already booked.',
  ],
  premio: ['189,90', 'Preço do seguro, em reais.', 'The price of the insurance, in reais.'],
  nome: ['Apendicectomia', 'Nome do tipo de cirurgia.', 'The name of the surgery type.'],
};

const TEXTS = {
  'pt-BR': {
    dataSheet: 'Dados',
    guideSheet: 'Instruções',
    headers: ['Coluna', 'Obrigatória', 'Exemplo', 'Como preencher'],
    yes: 'sim',
    no: 'não',
  },
  en: {
    dataSheet: 'Data',
    guideSheet: 'Instructions',
    headers: ['Column', 'Required', 'Example', 'What to enter'],
    yes: 'yes',
    no: 'no',
  },
};

function buildHeaderRow(titles: readonly string[]) {
  return titles.map((value) => ({ value, fontWeight: 'bold' as const }));
}

/** Examples go on a second sheet, so that a forgotten example row is never imported. */
export function buildImportTemplate(kind: ImportKind, language: Language): Promise<Buffer> {
  const { required, optional } = IMPORT_COLUMNS[kind];
  const columns = [...required, ...optional];
  const texts = TEXTS[language];
  const guideRows = columns.map((column, index) => {
    const [example, portuguese, english] = COLUMN_GUIDES[column];
    return [
      column,
      index < required.length ? texts.yes : texts.no,
      example,
      language === 'en' ? english : portuguese,
    ];
  });
  return writeExcelFile([
    {
      sheet: texts.dataSheet,
      data: [buildHeaderRow(columns)],
      columns: columns.map(() => ({ width: 24 })),
      stickyRowsCount: 1,
    },
    {
      sheet: texts.guideSheet,
      data: [buildHeaderRow(texts.headers), ...guideRows],
      columns: [20, 12, 30, 90].map((width) => ({ width })),
    },
  ]).toBuffer();
}
