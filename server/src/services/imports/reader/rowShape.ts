import { normalizeText } from '@buriti/contracts/rules/text';
import { isBlankCell, type Cell } from '../cells/cell';

const TOTAL_LABEL = /^\s*((sub|grand )?tota(l|is|ls)( geral)?|soma|sum)[\s:]*$/i;
const FOOTER_PATTERNS = [
  /^((sub|grand )?tota(l|is|ls)|soma|sum|count|contagem)( geral| (de|of) [a-z ]+| [a-z]+(?=:))?( ?[:=].*| [\d.,]+.*)?$/,
  /^((relatorio|arquivo|report) )?(gerad|emitid|exportad|impress|extraid|atualizad|generated|exported|printed)[oa]?\b/,
  /^(fonte|source|obs|observac(ao|oes)|notas?|notes?|legenda)\.? ?:/,
  /^(pagina|pag\.|page) \d/,
  /^\(?[\d.,]+ (registro|linha|colaborador|funcionario|oferta|ite[mn]|record|row)/,
  /^(fim d[oa]|end of) /,
  /^(#|\*+|\/\/) |^[-=_*+ ]+$/,
];

/** Whether a row is only "Total" and a number. In a file of two columns it would otherwise pass for data. */
export function isTotalRow(cells: Cell[]): boolean {
  const hasLabel = cells.some((cell) => typeof cell === 'string' && TOTAL_LABEL.test(cell));
  return hasLabel && cells.filter((cell) => !isBlankCell(cell)).length === 2 && isFooterRow(cells);
}

/** Whether a row is a report's total, note or rule: a known phrase, with at most numbers beside it. */
export function isFooterRow(cells: Cell[]): boolean {
  const [label, ...others] = cells.filter((cell) => !isBlankCell(cell));
  if (others.some((cell) => typeof cell === 'string' && /\p{L}{2}/u.test(cell))) return false;
  const text = normalizeText(String(label));
  return FOOTER_PATTERNS.some((pattern) => pattern.test(text));
}

/** Whether two neighbouring cells look like one value, "Rua A, 12" or "10,50", cut at an unquoted delimiter. */
function isSplitValue(left: string, right: string, delimiter: string | undefined): boolean {
  return /^ \S/.test(right) || (delimiter === ',' && /^(R\$\s?)?-?[\d.]+$/.test(left) && /^\d+$/.test(right));
}

/** Whether a row is wider than its header for any reason other than a trailing delimiter. */
export function hasShiftedColumns(
  cells: Cell[],
  headerWidth: number,
  delimiter: string | undefined,
): boolean {
  if (cells.length <= headerWidth) return false;
  if (!cells.slice(headerWidth).every(isBlankCell)) return true;
  return cells.slice(1).some((cell, index) => isSplitValue(String(cells[index]), String(cell), delimiter));
}
