import type { Category } from '@buriti/contracts/api/offers';

/** A kind of service that a query names with a general word, as in "cirurgia de joelho". */
export interface ServiceKind {
  /** Comma-separated phrases. */
  aliases: string;
  categories: Category[];
  /** Recognizes the kind in a normalized name, since an imported category may be wrong. */
  namePattern?: RegExp;
  /** Accepted when no service of the kind matches the rest of the query. */
  fallbackCategories?: Category[];
}

const CONSULTATION_PATTERN = /^(tele)?consulta\b/;
const SURGERY_PATTERN =
  /^(?!consulta|teleconsulta).*((?<!pos |em |de )cirurgia|(tratamento|correcao) \w*cirurgic|(tomia|plastia|rrafia|pexia|odese)\b|exerese|resseccao|artroscop|amputacao|transplante)/;
const IMAGING_PATTERN =
  /^(rx|us|tc|rm|raio|doppler|angio rm|densitometria)\b|radiografia|tomografia|ressonancia|ultrass|mamografia|cintilografia/;
const LAB_PATTERN = /\b(dosagem|pesquisa|cultura|sorologia|hemograma)\b/;
const OTHER_EXAM_PATTERN =
  /^(\w+(grafia|grama|scopia|metria)|teste|exame|prova|estudo|ecg|eeg|holter|mapa|mapeamento|monitorizacao|papanicolau|biopsia)\b/;

export const CONSULTATION_KIND: ServiceKind = {
  aliases:
    'consulta, consultar, médico, doutor, doutora, dr, dra, especialista, doctor, physician, specialist, consultation, appointment, visit',
  categories: ['consultation', 'telemedicine'],
  namePattern: CONSULTATION_PATTERN,
  fallbackCategories: ['wellness'],
};

export const SERVICE_KINDS: ServiceKind[] = [
  CONSULTATION_KIND,
  {
    aliases: 'cirurgia, cirúrgico, operação, operar, surgery, surgeries, surgical, operation, repair',
    categories: ['surgery'],
    namePattern: SURGERY_PATTERN,
    fallbackCategories: ['procedure'],
  },
  {
    aliases: 'exame, examinar, exam, examination',
    categories: ['lab', 'imaging'],
    namePattern: new RegExp(`${LAB_PATTERN.source}|${IMAGING_PATTERN.source}|${OTHER_EXAM_PATTERN.source}`),
    fallbackCategories: ['procedure', 'consultation', 'wellness'],
  },
  {
    aliases: 'laboratório, laboratorial, sangue, sérico, análises clínicas, lab, laboratory, blood',
    categories: ['lab'],
    namePattern: LAB_PATTERN,
    fallbackCategories: ['procedure'],
  },
  {
    aliases: 'imagem, radiologia, imaging, radiology, scan',
    categories: ['imaging'],
    namePattern: IMAGING_PATTERN,
  },
  {
    aliases:
      'telemedicina, teleconsulta, teleatendimento, online, on line, virtual, remoto, videochamada, distância, consulta por vídeo, telemedicine, telehealth, remote, video call',
    categories: ['telemedicine'],
    namePattern: /^tele(consulta|medicina|atendimento)|\bon ?line\b/,
  },
  { aliases: 'procedimento, procedure', categories: ['procedure'] },
  {
    aliases: 'bem-estar, estética, beleza, holístico, wellness, wellbeing, aesthetic, beauty, holistic',
    categories: ['wellness'],
    fallbackCategories: ['procedure'],
  },
];
