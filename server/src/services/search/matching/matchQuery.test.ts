import type { Category } from '@buriti/contracts/api/offers';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSearchIndex } from '../indexing/searchIndex';
import { matchQuery } from './matchQuery';

const CARDIOLOGIST = 'Consulta com cardiologista';
const NEUROLOGIST = 'Consulta com neurologista';
const GENERALIST = 'Consulta com clínico geral';
const SKIN_CONSULTATION = 'Consulta em consultório';
const HEAD_MRI = 'RM - Crânio (encéfalo)';
const KNEE_MRI = 'Ressonância magnética do joelho';
const JOINT_MRI = 'RM - Articular (por articulação)';
const BLOOD_COUNT = 'Hemograma com contagem de plaquetas';
const ECG = 'ECG convencional';

const SERVICES: [category: Category, name: string, specialty?: string, tussCode?: string][] = [
  ['consultation', CARDIOLOGIST],
  ['consultation', NEUROLOGIST],
  ['consultation', GENERALIST],
  ['consultation', SKIN_CONSULTATION, 'Dermatologia'],
  ['procedure', ECG, 'Cardiologia'],
  ['imaging', HEAD_MRI],
  ['imaging', KNEE_MRI],
  ['imaging', JOINT_MRI],
  ['imaging', 'Tomografia de tórax'],
  ['imaging', 'Ultrassonografia de abdome total'],
  ['imaging', 'Radiografia do carpo'],
  ['procedure', 'Biópsia guiada por RM'],
  ['procedure', 'Sessão de fisioterapia'],
  ['lab', BLOOD_COUNT, '', '40304361'],
  ['lab', 'Perfil básico (inclui hemograma)'],
  ['lab', 'Vitamina A'],
  ['lab', 'Vitamina D'],
  ['lab', 'Ureia'],
  ['lab', 'Creatinina'],
  ['lab', 'Colecistectomia'],
  ['surgery', 'Varizes - tratamento cirúrgico'],
  ['surgery', 'Varizes esofágicas - ligadura'],
];

const index = await buildSearchIndex({
  version: 1,
  services: SERVICES.map(([category, name, specialty = '', tuss_code = ''], id) => ({
    id,
    category,
    name,
    specialty,
    tuss_code,
    offer_count: 1,
  })),
  providers: ['Clínica Aroeira', 'Instituto do Coração', 'Clínica Geral'].map((name) => ({
    id: name,
    name,
    neighbourhood: name === 'Clínica Aroeira' ? 'Pinheiros' : 'Moema',
    city: 'São Paulo, SP',
  })),
  terms: [{ phrase: 'exame do tubo', targets: ['ressonância crânio'] }],
});

function findBestNames(text: string): string[] {
  return (matchQuery(index, text)[0]?.services ?? []).map(({ name }) => name).sort();
}

describe('the best tier of a query', () => {
  it.each([
    ['letter case and accents', 'RESSONANCIA do JOÊLHO', KNEE_MRI],
    ['word order', 'joelho ressonância', KNEE_MRI],
    ['a plural', 'cardiologistas', CARDIOLOGIST],
    ['gender', 'médica cardiologista', CARDIOLOGIST],
    ['a prefix', 'hemogr', BLOOD_COUNT],
    ['a prefix of a synonym', 'resson cran', HEAD_MRI],
    ['a transposition', 'hemogarma', BLOOD_COUNT],
    ['a phonetic slip', 'cardiolojista', CARDIOLOGIST],
    ['a silent letter', 'emograma', BLOOD_COUNT],
    ['a split word', 'eletro cardiograma', ECG],
    ['an abbreviation in the catalogue', 'ressonancia da cabeça', HEAD_MRI],
    ['the abbreviation RM', 'rm joelho', KNEE_MRI],
    ['the abbreviation TC', 'tc torax', 'Tomografia de tórax'],
    ['the abbreviation US', 'us abdome', 'Ultrassonografia de abdome total'],
    ['the abbreviation RX', 'rx', 'Radiografia do carpo'],
    ['a TUSS code', '40304361', BLOOD_COUNT],
    ['a punctuated TUSS code', '4.03.04.36-1', BLOOD_COUNT],
    ['filler words', 'quero marcar um exame de hemograma', BLOOD_COUNT],
    ['an unknown extra word', 'hemograma para meu sogro', BLOOD_COUNT],
    ['everyday Portuguese', 'medico do coracao', CARDIOLOGIST],
    ['English', 'cardiologist', CARDIOLOGIST],
    ['everyday English', 'I need a skin doctor', SKIN_CONSULTATION],
    ['a complaint', 'dor de cabeça', NEUROLOGIST],
    ['a kind of service', 'exame do coração', ECG],
    ['a wrong category', 'operar a vesícula', 'Colecistectomia'],
    ['a lettered variant', 'vitamina a', 'Vitamina A'],
    ['a broader service', 'ressonância do ombro', JOINT_MRI],
    ['a body part that the name omits', 'fisioterapia no joelho', 'Sessão de fisioterapia'],
    ['a shared word with another meaning', 'varizes', 'Varizes - tratamento cirúrgico'],
    ['a provider named like a specialty', 'clínico geral', GENERALIST],
    ['an added term', 'exame do tubo', HEAD_MRI],
  ])('handles %s', (_feature, text, expectedName) => {
    expect(findBestNames(text)).toEqual([expectedName]);
  });

  it('omits a service that only mentions the words in a qualifier', () => {
    expect(findBestNames('ressonância')).toEqual([JOINT_MRI, HEAD_MRI, KNEE_MRI]);
  });

  it('has each service of a list', () => {
    expect(findBestNames('ureia e creatinina')).toEqual(['Creatinina', 'Ureia']);
  });

  it.each(SERVICES.map(([, name]) => name))('has the service named exactly "%s"', (name) => {
    expect(findBestNames(name)).toContain(name);
  });

  it('does not depend on word order', () => {
    const words = ['ressonância', 'magnética', 'da', 'cabeça'];
    const property = fc.property(fc.shuffledSubarray(words, { minLength: words.length }), (shuffledWords) => {
      expect(findBestNames(shuffledWords.join(' '))).toEqual([HEAD_MRI]);
    });
    fc.assert(property, { seed: 6, numRuns: 50 });
  });
});

describe('provider names', () => {
  it.each([
    ['aroeira', 'Clínica Aroeira'],
    ['hospital aroiera', 'Clínica Aroeira'],
    ['instituto do coração', 'Instituto do Coração'],
  ])('"%s" matches every service of %s', (text, id) => {
    expect(matchQuery(index, text)[0]).toMatchObject({ services: null, providers: [{ id }] });
  });

  it.each(['cardiologista na clínica aroeira', 'cardiologista em pinheiros'])(
    '"%s" restricts a service to a provider',
    (text) => {
      expect(matchQuery(index, text)[0]).toMatchObject({
        services: [{ name: CARDIOLOGIST }],
        providers: [{ id: 'Clínica Aroeira' }],
      });
    },
  );

  it('does not read a medical word as a provider', () => {
    expect(matchQuery(index, 'coração')[0]?.providers).toBeNull();
  });
});

describe('queries with no match', () => {
  it.each([
    ['nonsense', 'xyzzy qwerty'],
    ['punctuation', '%_\\'],
    ['filler words alone', 'quero marcar'],
    ['an unknown subject', 'cirurgia de unicórnio'],
    ['a specialty that is not offered', 'urologista'],
    ['a short word with one other letter', 'carro'],
    ['a nearly equal code', '40304362'],
  ])('finds nothing for %s', (_reason, text) => {
    expect(matchQuery(index, text)).toEqual([]);
  });

  it('never returns a tier that restricts nothing or has no services', () => {
    const wordArbitrary = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('e', 'exame', 'rm', 'aroeira', 'joelho', 'total'),
    );
    const property = fc.property(fc.array(wordArbitrary, { maxLength: 40 }), (words) => {
      const sizes = matchQuery(index, words.join(' ')).map(
        (tier) => (tier.services ?? tier.providers ?? []).length,
      );
      expect(sizes).not.toContain(0);
    });
    fc.assert(property, { seed: 6, numRuns: 300 });
  });
});
