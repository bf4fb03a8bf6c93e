import type { ConceptDefinition } from './concept';

export const IMAGING_EXAMS: ConceptDefinition[] = [
  {
    terms: 'ressonância, rm, rnm',
    aliases: 'ressonância magnética, ressonância nuclear magnética, resso, mri, mri scan, magnetic resonance',
  },
  {
    terms: 'tomografia, tc',
    aliases: 'tomografia computadorizada, tomo, tac, ct, ct scan, cat scan, tomography, computed tomography',
  },
  {
    terms: 'ultrassom, ultrassonografia, ultrasonografia, ultra-som, ultra-sonografia, ecografia, us, usg',
    aliases: 'ultra, ultrasom, ultrasound, sonogram, sonography',
  },
  {
    terms: 'raio x, radiografia, rx',
    aliases: 'raio, raiox, raio xis, chapa, x-ray, xray, radiograph, radiography',
  },
  { terms: 'mamografia', aliases: 'mamo, raio x da mama, mammogram, mammography' },
  { terms: 'densitometria', aliases: 'dexa, dxa, densidade óssea, bone density, densitometry' },
  { terms: 'doppler, ecodoppler, dúplex', aliases: 'ultrassom com doppler, eco doppler' },
  { terms: 'transvaginal, endovaginal', aliases: 'intravaginal' },
  { terms: 'obstétrico, gestacional', aliases: 'obstetric' },
  {
    aliases: 'gravidez, grávida, gestante, gestação, pregnancy, pregnant',
    related: 'obstetra, pré-natal, us obstétrica, us morfológico, hcg',
  },
  { aliases: 'ultrassom do bebê, baby ultrasound', related: 'us obstétrica, us morfológico' },
  { terms: 'morfológico', aliases: 'anatomy scan, anomaly scan' },
  { terms: 'translucência nucal', aliases: 'tn, nuchal translucency' },
  { terms: 'tridimensional, 3d, 4d' },
  { terms: 'angiotomografia, angio-tc', aliases: 'ct angiography' },
  { terms: 'angiorressonância, angio-rm', aliases: 'mr angiography' },
  { terms: 'angiografia, arteriografia', aliases: 'angiography, angiogram' },
  { terms: 'escore de cálcio', aliases: 'calcium score' },
  { terms: 'cintilografia', aliases: 'medicina nuclear, scintigraphy, nuclear medicine' },
  { terms: 'pet-ct, pet dedicado, pet-scan' },
  { terms: 'histerossalpingografia', aliases: 'raio x das trompas, hsg' },
  { terms: 'elastografia', aliases: 'fibroscan, elastography' },
  { terms: 'enema opaco, clister opaco', aliases: 'barium enema' },
  { terms: 'urografia', aliases: 'urography' },
  { terms: 'idade óssea', aliases: 'bone age' },
  { terms: 'panorâmica, ortopantomografia', aliases: 'panoramic' },
  { terms: 'contraste, contrastado', aliases: 'contrast' },
  { terms: 'total, completo', aliases: 'inteiro, complete, full, whole' },
  { terms: 'superior', aliases: 'upper' },
  { terms: 'inferior', aliases: 'lower' },
];
