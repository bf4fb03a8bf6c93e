import type { SeedService } from './seedService';

const MRI_PREPARATION =
  'Chegue 30 minutos antes, sem objetos de metal. Avise se tem marca-passo, implantes ou claustrofobia.';
const X_RAY_PREPARATION =
  'Leve o pedido médico e retire correntes e brincos. Avise se houver chance de gravidez.';

export const IMAGING_EXAMS: SeedService[] = [
  {
    code: 'RM-CRANIO',
    name: 'Ressonância magnética do crânio',
    specialty: 'Radiologia',
    privatePriceCents: 120_000,
    description:
      'Imagens detalhadas do cérebro, sem radiação. Dura cerca de 30 minutos, com laudo em três dias úteis.',
    prepNotes: MRI_PREPARATION,
    financeable: true,
  },
  {
    code: 'RM-JOELHO',
    name: 'Ressonância magnética do joelho',
    specialty: 'Radiologia',
    privatePriceCents: 105_000,
    description: 'Avalia meniscos, ligamentos e cartilagem de um joelho.',
    prepNotes: MRI_PREPARATION,
    financeable: true,
  },
  {
    code: 'RM-LOMBAR',
    name: 'Ressonância magnética da coluna lombar',
    specialty: 'Radiologia',
    privatePriceCents: 110_000,
    description: 'Investiga hérnia de disco e outras causas de dor nas costas.',
    prepNotes: MRI_PREPARATION,
    financeable: true,
  },
  {
    code: 'TC-TORAX',
    name: 'Tomografia computadorizada do tórax',
    specialty: 'Radiologia',
    privatePriceCents: 72_000,
    description: 'Imagens em cortes dos pulmões, sem contraste. Dura cerca de 10 minutos.',
    prepNotes: X_RAY_PREPARATION,
  },
  {
    code: 'US-ABDOME',
    name: 'Ultrassonografia de abdome total',
    specialty: 'Radiologia',
    privatePriceCents: 28_000,
    description: 'Avalia fígado, vesícula, pâncreas, baço, rins e bexiga.',
    prepNotes: 'Faça jejum de 8 horas. Beba quatro copos de água uma hora antes e não urine.',
  },
  {
    code: 'US-TIREOIDE',
    name: 'Ultrassonografia da tireoide',
    specialty: 'Radiologia',
    privatePriceCents: 21_000,
    description: 'Mede a glândula e pesquisa nódulos e cistos.',
    prepNotes: 'Use roupa sem gola alta e leve exames anteriores.',
  },
  {
    code: 'US-OBSTETRICA',
    name: 'Ultrassonografia obstétrica',
    specialty: 'Radiologia',
    privatePriceCents: 26_000,
    description: 'Acompanha o crescimento do bebê, a placenta e o líquido amniótico.',
    prepNotes: 'Leve o cartão de pré-natal e os ultrassons anteriores.',
  },
  {
    code: 'MAMOGRAFIA',
    name: 'Mamografia digital bilateral',
    specialty: 'Radiologia',
    privatePriceCents: 29_000,
    description: 'Radiografia das mamas para rastreamento do câncer de mama.',
    prepNotes: 'Não use desodorante, talco ou creme no dia. Leve as mamografias anteriores.',
  },
  {
    code: 'RX-TORAX',
    name: 'Raio-X de tórax',
    specialty: 'Radiologia',
    privatePriceCents: 11_000,
    description: 'Radiografia de frente e de perfil dos pulmões e do coração.',
    prepNotes: X_RAY_PREPARATION,
    walkIn: true,
  },
  {
    code: 'DENSITOMETRIA',
    name: 'Densitometria óssea',
    specialty: 'Radiologia',
    privatePriceCents: 25_000,
    description: 'Mede a massa óssea da coluna e do fêmur para investigar osteoporose.',
    prepNotes: 'Use roupa sem zíper ou botões de metal. Avise se toma suplemento de cálcio.',
  },
  {
    code: 'ECO',
    name: 'Ecocardiograma transtorácico',
    specialty: 'Cardiologia',
    privatePriceCents: 39_000,
    description: 'Ultrassom que mostra as válvulas e a força de contração do coração.',
    prepNotes: 'Não precisa de preparo. Leve o pedido médico.',
  },
];
