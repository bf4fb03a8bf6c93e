import type { SeedService } from './seedService';

const INPATIENT_PREPARATION =
  'Faça jejum de 8 horas e vá com um acompanhante. Leve os exames pré-operatórios e a lista dos seus remédios.';
const OUTPATIENT_PREPARATION =
  'Vá com um acompanhante e não dirija depois. O hospital liga na véspera para orientar sobre jejum e remédios.';

export const SURGERIES: SeedService[] = [
  {
    code: 'VESICULA',
    name: 'Colecistectomia por videolaparoscopia',
    specialty: 'Cirurgia geral',
    privatePriceCents: 1_400_000,
    description: 'Retirada da vesícula por pequenos cortes. Inclui equipe, anestesia e uma diária.',
    prepNotes: INPATIENT_PREPARATION,
    surgeryTypeCode: 'colecistectomia',
  },
  {
    code: 'HERNIA',
    name: 'Herniorrafia inguinal',
    specialty: 'Cirurgia geral',
    privatePriceCents: 950_000,
    description: 'Correção de hérnia na virilha, com tela. Inclui equipe, anestesia e retorno.',
    prepNotes: INPATIENT_PREPARATION,
    surgeryTypeCode: 'herniorrafia-inguinal',
  },
  {
    code: 'CATARATA',
    name: 'Cirurgia de catarata (facectomia)',
    specialty: 'Oftalmologia',
    privatePriceCents: 720_000,
    description: 'Troca do cristalino de um olho por uma lente monofocal, com alta no mesmo dia.',
    prepNotes: OUTPATIENT_PREPARATION,
    surgeryTypeCode: 'facectomia',
  },
  {
    code: 'VASECTOMIA',
    name: 'Vasectomia',
    specialty: 'Urologia',
    privatePriceCents: 360_000,
    description: 'Contracepção masculina definitiva, com anestesia local. Inclui o espermograma de controle.',
    prepNotes: OUTPATIENT_PREPARATION,
    surgeryTypeCode: 'vasectomia',
  },
  {
    code: 'VARIZES',
    name: 'Cirurgia de varizes (safenectomia)',
    specialty: 'Cirurgia vascular',
    privatePriceCents: 980_000,
    description: 'Tratamento das varizes de ambas as pernas. Inclui equipe, anestesia e uma diária.',
    prepNotes: INPATIENT_PREPARATION,
    surgeryTypeCode: 'safenectomia',
  },
  {
    code: 'AMIGDALAS',
    name: 'Amigdalectomia',
    specialty: 'Otorrinolaringologia',
    privatePriceCents: 680_000,
    description: 'Retirada das amígdalas com anestesia geral, para adultos e crianças.',
    prepNotes: INPATIENT_PREPARATION,
    surgeryTypeCode: 'amigdalectomia',
  },
  {
    code: 'HISTERECTOMIA',
    name: 'Histerectomia total',
    specialty: 'Ginecologia',
    privatePriceCents: 1_650_000,
    description: 'Retirada do útero. Inclui equipe, anestesia e duas diárias.',
    prepNotes: INPATIENT_PREPARATION,
    surgeryTypeCode: 'histerectomia-total',
  },
  {
    code: 'MENISCO',
    name: 'Meniscectomia por artroscopia do joelho',
    specialty: 'Ortopedia',
    privatePriceCents: 1_200_000,
    description: 'Tratamento de lesão do menisco por vídeo, com alta no mesmo dia.',
    prepNotes: INPATIENT_PREPARATION,
    surgeryTypeCode: 'meniscectomia',
  },
  {
    code: 'LOBULOPLASTIA',
    name: 'Lobuloplastia',
    specialty: 'Cirurgia plástica',
    privatePriceCents: 140_000,
    description: 'Correção do lóbulo da orelha rasgado ou alargado, com anestesia local.',
    prepNotes: 'Vá sem brincos e com o cabelo preso.',
  },
];
