import type { SeedService } from './seedService';

const NO_FASTING = 'Não precisa de jejum. Leve um documento com foto e o pedido médico.';
const EIGHT_HOUR_FAST =
  'Faça jejum de 8 horas; pode beber água. Leve um documento com foto e o pedido médico.';

export const LAB_EXAMS: SeedService[] = [
  {
    code: 'HEMOGRAMA',
    name: 'Hemograma completo',
    privatePriceCents: 4_000,
    description:
      'Contagem das células do sangue, usada para investigar anemia e infecções. Resultado em um dia útil.',
    prepNotes: NO_FASTING,
    tussCode: '40304361',
  },
  {
    code: 'GLICEMIA',
    name: 'Glicemia de jejum',
    privatePriceCents: 2_200,
    description: 'Mede o açúcar no sangue para rastrear e acompanhar o diabetes.',
    prepNotes: EIGHT_HOUR_FAST,
    tussCode: '40302040',
  },
  {
    code: 'GLICADA',
    name: 'Hemoglobina glicada',
    privatePriceCents: 5_500,
    description: 'Mostra a média do açúcar no sangue nos últimos três meses.',
    prepNotes: NO_FASTING,
  },
  {
    code: 'LIPIDOS',
    name: 'Colesterol total e frações',
    privatePriceCents: 7_500,
    description: 'Mede HDL, LDL e VLDL para avaliar o risco cardiovascular.',
    prepNotes: 'Evite álcool nas 72 horas anteriores. Faça jejum somente se o médico pediu.',
  },
  {
    code: 'TSH',
    name: 'TSH (hormônio tireoestimulante)',
    privatePriceCents: 5_800,
    description: 'Principal exame para avaliar o funcionamento da tireoide.',
    prepNotes: 'Não precisa de jejum. Avise na coleta se usa biotina ou hormônio da tireoide.',
    tussCode: '40316521',
  },
  {
    code: 'VITD',
    name: 'Vitamina D (25-hidroxi)',
    privatePriceCents: 13_000,
    description: 'Mede a reserva de vitamina D, importante para os ossos. Resultado em três dias úteis.',
    prepNotes: NO_FASTING,
  },
  {
    code: 'CREATININA',
    name: 'Creatinina',
    privatePriceCents: 2_400,
    description: 'Avalia a função dos rins. Costuma ser pedida antes de exames com contraste.',
    prepNotes: NO_FASTING,
    tussCode: '40301630',
  },
  {
    code: 'URINA',
    name: 'Exame de urina (EAS)',
    privatePriceCents: 3_000,
    description: 'Pesquisa sinais de infecção, sangue e proteína na urina.',
    prepNotes: 'Colha o jato médio da primeira urina da manhã e entregue em até uma hora.',
  },
  {
    code: 'PSA',
    name: 'PSA total',
    privatePriceCents: 8_500,
    description: 'Exame de sangue usado na avaliação da próstata.',
    prepNotes: 'Nas 48 horas anteriores, evite relações sexuais e andar de bicicleta ou moto.',
  },
  {
    code: 'BHCG',
    name: 'Beta-HCG quantitativo',
    privatePriceCents: 7_000,
    description: 'Teste de gravidez pelo sangue, com resultado no mesmo dia.',
    prepNotes: 'Não precisa de jejum. Informe a data da última menstruação.',
  },
  {
    code: 'FERRITINA',
    name: 'Ferritina',
    privatePriceCents: 6_800,
    description: 'Mede a reserva de ferro do organismo.',
    prepNotes: NO_FASTING,
  },
  {
    code: 'FEZES',
    name: 'Exame parasitológico de fezes',
    privatePriceCents: 3_200,
    description: 'Pesquisa vermes e outros parasitas intestinais.',
    prepNotes: 'Retire o frasco no laboratório e mantenha a amostra refrigerada até entregar.',
  },
];
