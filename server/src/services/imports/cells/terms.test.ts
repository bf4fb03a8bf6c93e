import { describe, expect, it } from 'vitest';
import { parseActiveStatus, parseCategory, parseCity, parseStateCode, parseTimeZone } from './terms';

describe('terms', () => {
  it.each([
    ['Exames de Imagem', parseCategory, 'imaging'],
    ['EXAMES LABORATORIAIS', parseCategory, 'lab'],
    ['bem estar', parseCategory, 'wellness'],
    ['Wellness / Aesthetic', parseCategory, 'wellness'],
    ['NÃO', parseActiveStatus, false],
    ['Desligada', parseActiveStatus, false],
    [true, parseActiveStatus, true],
    ['mato grosso do sul', parseStateCode, 'MS'],
    ['america/manaus', parseTimeZone, 'America/Manaus'],
    ['UTC-3', parseTimeZone, 'America/Sao_Paulo'],
  ])('reads %s', (cell, parseCell, expected) => {
    expect(parseCell(cell)).toBe(expected);
  });

  it.each([
    ['Exame', parseCategory, 'invalid_category'],
    ['Afastado', parseActiveStatus, 'invalid_boolean'],
    ['UTC+3', parseTimeZone, 'invalid_time_zone'],
  ])('refuses %s', (cell, parseCell, expectedCause) => {
    expect(() => parseCell(cell)).toThrow(expectedCause);
  });

  it.each(['SAO PAULO', 'São Paulo/SP', 'são paulo - sp'])('reads the city %s', (cell) => {
    expect(parseCity(cell, 'SP')).toBe('São Paulo, SP');
  });

  it('refuses a city of another state', () => {
    expect(() => parseCity('Campinas/SP', 'RJ')).toThrow('invalid_city');
  });
});
