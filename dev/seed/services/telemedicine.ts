import type { SeedService } from './seedService';

const VIDEO_PREPARATION =
  'Procure um lugar reservado, com boa internet, e tenha à mão seus exames e receitas.';

export const TELEMEDICINE_SERVICES: SeedService[] = [
  {
    code: 'CLINICO',
    name: 'Teleconsulta com clínico geral',
    specialty: 'Clínica médica',
    privatePriceCents: 14_000,
    description: 'Atendimento por vídeo para sintomas leves e dúvidas, com receita digital quando indicada.',
    prepNotes: VIDEO_PREPARATION,
  },
  {
    code: 'PEDIATRA',
    name: 'Teleconsulta com pediatra',
    specialty: 'Pediatria',
    privatePriceCents: 18_000,
    description: 'Orientação por vídeo sobre febre, tosse, alimentação e sono.',
    prepNotes: 'Esteja com a criança e saiba o peso atual dela.',
  },
  {
    code: 'DERMATO',
    name: 'Teleconsulta com dermatologista',
    specialty: 'Dermatologia',
    privatePriceCents: 22_000,
    description: 'Avaliação por vídeo de acne, manchas e alergias de pele.',
    prepNotes: 'Tire antes fotos nítidas da área, com luz natural.',
  },
  {
    code: 'PSIQUIATRA',
    name: 'Teleconsulta com psiquiatra',
    specialty: 'Psiquiatria',
    privatePriceCents: 34_000,
    description: 'Avaliação e acompanhamento de saúde mental por vídeo.',
    prepNotes: VIDEO_PREPARATION,
  },
  {
    code: 'PSICOLOGO',
    name: 'Psicoterapia on-line',
    specialty: 'Psicologia',
    privatePriceCents: 17_000,
    description: 'Sessão individual de 50 minutos com psicólogo.',
    prepNotes: 'Use fones de ouvido e escolha um lugar onde possa falar à vontade.',
  },
  {
    code: 'NUTRI',
    name: 'Teleconsulta com nutricionista',
    specialty: 'Nutrição',
    privatePriceCents: 18_000,
    description: 'Avaliação dos hábitos e plano alimentar enviado depois da consulta.',
    prepNotes: 'Anote o que comeu nos últimos três dias, seu peso e sua altura.',
  },
];
