import type { ConceptDefinition } from './concept';

export const THERAPIES: ConceptDefinition[] = [
  {
    terms: 'psicólogo, psicologia, psicológico, psicoterapia, psicoterapeuta',
    aliases: 'psico, psychologist, psychology, psychotherapy, counseling, counselling',
  },
  {
    aliases: 'terapia, terapeuta, therapy, therapist',
    related: 'psicoterapia, terapia',
    unrelated:
      'terapia oncológica, terapia inalatória, terapia imunobiológica, terapia fotodinâmica, terapia intensiva',
  },
  { terms: 'psicanálise, psicanalista', aliases: 'psychoanalysis', fallback: 'psicoterapia' },
  { terms: 'tcc, cognitivo-comportamental', aliases: 'cbt', fallback: 'psicoterapia' },
  { terms: 'casal', aliases: 'couple, casamento, marriage' },
  { terms: 'familiar', aliases: 'família, family' },
  { terms: 'grupo', aliases: 'group' },
  { terms: 'neuropsicológico, neuropsicologia, neuropsicólogo', aliases: 'neuropsychologist' },
  {
    terms: 'psicopedagogia, psicopedagogo, psicopedagógico',
    aliases: 'dificuldade de aprendizagem, dislexia',
  },
  {
    terms: 'fisioterapia, fisioterapeuta, fisioterapêutico',
    aliases: 'fisio, physiotherapy, physiotherapist, physical therapy, physio',
  },
  { terms: 'reabilitação', aliases: 'rehabilitation, rehab', related: 'fisioterapia' },
  {
    terms: 'fonoaudiologia, fonoaudiólogo, fonoaudiológico, fonoterapia',
    aliases: 'fono, fala, gagueira, atraso na fala, speech therapy, speech therapist',
  },
  {
    terms: 'terapia ocupacional, terapeuta ocupacional',
    aliases: 'occupational therapy, occupational therapist',
  },
  { terms: 'rpg, reeducação postural', aliases: 'postura, posture' },
  { terms: 'hidroterapia, fisioterapia aquática', aliases: 'hydrotherapy' },
  {
    terms: 'quiropraxia, quiropraxista, quiroprata',
    aliases: 'quiro, estalar a coluna, chiropractor, chiropractic',
  },
  { terms: 'osteopatia, osteopata', aliases: 'osteopathy, osteopath' },
  { terms: 'acupuntura, acupunturista', aliases: 'acupuncture, medicina chinesa' },
  { terms: 'auriculoterapia', aliases: 'acupuntura na orelha, ear acupuncture' },
  { terms: 'ventosaterapia, ventosa', aliases: 'cupping' },
  { terms: 'pilates' },
  { terms: 'ioga, yoga' },
  { terms: 'meditação, mindfulness', aliases: 'meditation, atenção plena' },
  { terms: 'reiki' },
  { terms: 'aromaterapia', aliases: 'óleos essenciais, aromatherapy' },
  { terms: 'florais, terapia floral', aliases: 'flower remedies' },
  { terms: 'reflexologia', aliases: 'massagem nos pés, reflexology' },
  { terms: 'massagem, massoterapia', aliases: 'massagista, massoterapeuta, massage', related: 'shiatsu' },
  { terms: 'relaxante, relaxamento', aliases: 'relaxar, relaxing, relaxation' },
  { terms: 'liberação miofascial', aliases: 'myofascial release' },
  { terms: 'drenagem linfática', aliases: 'retenção de líquido, inchaço, lymphatic drainage' },
  { terms: 'podologia, podólogo', aliases: 'calo, podiatrist, podiatry' },
  { terms: 'avaliação física, educador físico, personal trainer', aliases: 'fitness assessment' },
];
