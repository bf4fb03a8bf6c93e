import type { SeedService } from './seedService';

const BRING_RECORDS = 'Leve exames recentes e a lista dos remédios que você usa.';

export const CONSULTATIONS: SeedService[] = [
  {
    code: 'CARDIO',
    name: 'Consulta com cardiologista',
    specialty: 'Cardiologia',
    privatePriceCents: 28_000,
    description:
      'Avaliação do coração e da pressão arterial, para check-up, palpitações, falta de ar ou risco cirúrgico. Inclui um retorno em até 30 dias.',
    prepNotes: BRING_RECORDS,
  },
  {
    code: 'CLINICO',
    name: 'Consulta com clínico geral',
    specialty: 'Clínica médica',
    privatePriceCents: 20_000,
    description:
      'Primeira avaliação de sintomas, check-up e acompanhamento de doenças crônicas, com encaminhamento se for preciso.',
    prepNotes: BRING_RECORDS,
  },
  {
    code: 'DERMATO',
    name: 'Consulta com dermatologista',
    specialty: 'Dermatologia',
    privatePriceCents: 32_000,
    description: 'Avaliação de pele, cabelos e unhas: acne, manchas, pintas, alergias e queda de cabelo.',
    prepNotes: 'Vá sem maquiagem e sem esmalte. Leve os nomes dos produtos que usa na pele.',
  },
  {
    code: 'GINECO',
    name: 'Consulta com ginecologista',
    specialty: 'Ginecologia',
    privatePriceCents: 30_000,
    description: 'Rotina de saúde da mulher, contracepção, alterações menstruais e menopausa.',
    prepNotes: 'Anote a data da última menstruação e leve o último preventivo.',
  },
  {
    code: 'PEDIATRA',
    name: 'Consulta com pediatra',
    specialty: 'Pediatria',
    privatePriceCents: 28_000,
    description: 'Acompanhamento do crescimento e avaliação de queixas de bebês, crianças e adolescentes.',
    prepNotes: 'Leve a caderneta de vacinação. A criança deve ir com um responsável.',
  },
  {
    code: 'ORTO',
    name: 'Consulta com ortopedista',
    specialty: 'Ortopedia',
    privatePriceCents: 30_000,
    description: 'Avaliação de dores e lesões na coluna, nos joelhos, nos ombros e em outras articulações.',
    prepNotes: 'Use roupa confortável e leve radiografias ou ressonâncias anteriores.',
  },
  {
    code: 'OFTALMO',
    name: 'Consulta com oftalmologista',
    specialty: 'Oftalmologia',
    privatePriceCents: 26_000,
    description: 'Exame de vista com medida do grau, pressão ocular e fundo de olho.',
    prepNotes: 'Leve seus óculos. A pupila pode ser dilatada, então evite ir dirigindo.',
  },
  {
    code: 'ENDOCRINO',
    name: 'Consulta com endocrinologista',
    specialty: 'Endocrinologia',
    privatePriceCents: 35_000,
    description:
      'Diagnóstico e acompanhamento de diabetes, tireoide, obesidade e outras alterações hormonais.',
    prepNotes: BRING_RECORDS,
  },
  {
    code: 'OTORRINO',
    name: 'Consulta com otorrinolaringologista',
    specialty: 'Otorrinolaringologia',
    privatePriceCents: 29_000,
    description: 'Avaliação de ouvido, nariz e garganta: sinusite, ronco, tontura e perda de audição.',
    prepNotes: BRING_RECORDS,
  },
  {
    code: 'URO',
    name: 'Consulta com urologista',
    specialty: 'Urologia',
    privatePriceCents: 32_000,
    description: 'Avaliação de rins, bexiga e próstata, incluindo infecções urinárias e pedras nos rins.',
    prepNotes: BRING_RECORDS,
  },
  {
    code: 'GASTRO',
    name: 'Consulta com gastroenterologista',
    specialty: 'Gastroenterologia',
    privatePriceCents: 33_000,
    description: 'Investigação de azia, refluxo, dor abdominal e alterações do intestino e do fígado.',
    prepNotes: BRING_RECORDS,
  },
  {
    code: 'NEURO',
    name: 'Consulta com neurologista',
    specialty: 'Neurologia',
    privatePriceCents: 40_000,
    description: 'Investigação de dores de cabeça, formigamentos, tremores e alterações de memória.',
    prepNotes: 'Anote quando os sintomas aparecem e quanto duram. Leve exames anteriores.',
  },
  {
    code: 'PSIQUIATRA',
    name: 'Consulta com psiquiatra',
    specialty: 'Psiquiatria',
    privatePriceCents: 42_000,
    description:
      'Avaliação de 50 minutos para ansiedade, depressão, insônia e outras questões de saúde mental.',
    prepNotes: 'Leve as receitas dos remédios que usa ou já usou.',
  },
];
