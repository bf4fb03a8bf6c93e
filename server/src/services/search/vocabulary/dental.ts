import type { ConceptDefinition } from './concept';

export const DENTAL: ConceptDefinition[] = [
  { terms: 'dentista, odontologia, odontológico', aliases: 'odonto, dentist, dentistry' },
  {
    terms: 'dente, dental, dentário',
    aliases: 'tooth, teeth',
    related: 'dentista, exodontia, endodôntico, restauração, periapical, panorâmica de mandíbula',
  },
  { aliases: 'dor de dente, toothache', related: 'consulta odontológica, avaliação odontológica' },
  {
    terms: 'odontopediatra, odontopediatria',
    aliases: 'dentista infantil, dentista de criança',
    fallback: 'consulta odontológica',
  },
  {
    terms: 'profilaxia dental, profilaxia polimento, limpeza dental, limpeza dentária, raspagem gengival',
    aliases: 'limpeza de dente, tártaro, teeth cleaning, dental cleaning',
  },
  {
    terms: 'restauração, obturação',
    aliases: 'cárie, obturar, dente quebrado, cavity, filling',
    unrelated: 'restauração venosa, restauração vascular',
  },
  {
    terms: 'endodôntico, endodontia',
    aliases: 'canal, tratamento de canal, canal no dente, root canal',
    unrelated: 'canal arterial, canal vertebral, canal auditivo',
  },
  {
    terms: 'exodontia, extração dentária, extração de dente',
    aliases: 'arrancar dente, tirar dente, extrair dente, tooth extraction',
  },
  {
    terms: 'siso, terceiro molar, dente incluso',
    aliases: 'dente do siso, arrancar siso, extrair siso, wisdom tooth, wisdom teeth',
    fallback: 'exodontia',
  },
  { terms: 'clareamento', aliases: 'clarear, branqueamento, whitening' },
  {
    terms: 'ortodôntico, ortodontia, ortodontista',
    aliases: 'aparelho nos dentes, aparelho dentário, braces, orthodontist',
  },
  {
    terms: 'implante dentário, implante ósseo integrado, implantodontia',
    aliases: 'implante de dente, dental implant',
  },
  {
    terms: 'prótese dentária, dentadura, overdenture, prótese parcial removível, prótese total imediata',
    aliases: 'ponte móvel, denture',
  },
  { terms: 'coroa', aliases: 'crown' },
  { terms: 'faceta', aliases: 'lente de contato dental, veneer' },
  {
    terms: 'periodontia, periodontal, gengival, gengivectomia, gengivoplastia',
    aliases: 'gengiva, gengivite, periodontite, gum',
  },
  {
    terms: 'placa oclusal, placa miorrelaxante, órtese miorrelaxante, bruxismo',
    aliases: 'placa de bruxismo, ranger os dentes, night guard, bruxism',
  },
  { terms: 'flúor', aliases: 'fluoride' },
  { terms: 'selante', aliases: 'sealant' },
  { terms: 'halitose', aliases: 'mau hálito, bad breath' },
  { terms: 'ortognática', aliases: 'orthognathic' },
  { terms: 'bucomaxilofacial, buco-maxilo-facial', aliases: 'bucomaxilo, oral surgeon' },
];
