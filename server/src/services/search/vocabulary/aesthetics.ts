import type { ConceptDefinition } from './concept';

export const AESTHETICS: ConceptDefinition[] = [
  { terms: 'limpeza de pele', aliases: 'limpeza facial, limpeza no rosto, skin cleansing, facial cleansing' },
  {
    terms: 'toxina botulínica, botox',
    aliases: 'ruga, linhas de expressão, botulinum toxin, wrinkle',
    unrelated: 'toxina pesquisa',
  },
  { terms: 'preenchimento, ácido hialurônico', aliases: 'bigode chinês, filler' },
  {
    terms: 'harmonização facial, harmonização orofacial',
    aliases: 'facial harmonization',
    fallback: 'preenchimento, toxina botulínica',
  },
  { terms: 'bioestimulador', aliases: 'estimulador de colágeno, collagen stimulator' },
  { terms: 'peeling, esfoliação química', aliases: 'peel, chemical peel' },
  { terms: 'microagulhamento', aliases: 'dermaroller, microneedling' },
  { terms: 'depilação, epilação', aliases: 'tirar pelos, depilar, hair removal' },
  { terms: 'criolipólise', aliases: 'gordura localizada, congelar gordura, fat freezing' },
  { terms: 'radiofrequência', aliases: 'flacidez, radiofrequency, skin tightening' },
  {
    aliases: 'celulite, estria, cellulite, stretch marks',
    related: 'carboxiterapia, massagem modeladora, microagulhamento, drenagem linfática',
  },
  { terms: 'massagem modeladora', aliases: 'massagem redutora, body sculpting' },
  { terms: 'tatuagem', aliases: 'tattoo' },
  { terms: 'bichectomia', aliases: 'tirar bochecha, buccal fat removal' },
  {
    terms: 'rejuvenescimento',
    aliases: 'anti-idade, rejuvenation, anti-aging',
    related: 'toxina botulínica, peeling',
  },
  { terms: 'micropigmentação', aliases: 'microblading' },
];
