import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { Dictionary } from './dictionary';
import { getEditDistance } from './spelling';
import { stemWord, tokenizeText } from './tokenize';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };
const wordArbitrary = fc.stringMatching(/^[a-e]{0,7}$/);

describe('stemWord', () => {
  it.each([
    ['exames', 'exame'],
    ['articulacoes', 'articulacao'],
    ['renais', 'renal'],
    ['rins', 'rim'],
    ['varizes', 'variz'],
    ['pes', 'pe'],
    ['psicologas', 'psicologo'],
  ])('gives %s the stem of %s', (inflectedWord, word) => {
    expect(stemWord(inflectedWord)).toBe(stemWord(word));
  });
});

describe('tokenizeText', () => {
  it('removes accents, punctuation and stop words', () => {
    expect(tokenizeText('Quero marcar um Raio-X do TÓRAX!')).toEqual(['raio', 'x', 'torax']);
  });

  it('keeps a letter that names a variant', () => {
    expect(tokenizeText('a vitamina A')).toEqual(['vitamina', 'a']);
  });
});

describe('getEditDistance', () => {
  it('counts a transposition as one edit', () => {
    expect(getEditDistance('hemogarma', 'hemograma', 2)).toBe(1);
  });

  it('returns Infinity above maxEdits', () => {
    expect(getEditDistance('urologista', 'neurologista', 1)).toBe(Infinity);
  });

  it('is symmetric', () => {
    const property = fc.property(wordArbitrary, wordArbitrary, (left, right) => {
      expect(getEditDistance(left, right, 2)).toBe(getEditDistance(right, left, 2));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('counts an insertion at any index as one edit', () => {
    const property = fc.property(wordArbitrary, wordArbitrary, (start, end) => {
      expect(getEditDistance(start + end, `${start}a${end}`, 2)).toBe(1);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('Dictionary', () => {
  it.each(['urina', 'joelho', 'hemograma', 'colonoscopia'])('corrects every transposition in %s', (word) => {
    const dictionary = new Dictionary();
    dictionary.addWord(word);
    for (let index = 0; index < word.length - 1; index++) {
      const typo = word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
      expect(dictionary.findCorrections(typo), typo).toEqual([stemWord(word)]);
    }
  });
});
