import type { ImportColumn } from '@buriti/contracts/staff/importColumns';
import { cleanCell, type Cell, type CellParser } from '../cells/cell';
import { RowError } from '../importErrors';
import type { Header } from './header';

const FORMULA_ERROR = /^#(N\/[AD]|(REF|VALUE|VALOR|DIV\/0|NUM|NÚM|NULL|NULO|ERROR)!|(NAME|NOME)\?|#+)$/;
const BLANK_PLACEHOLDER = /^([-–—]+|n\/?a|n\/d|null|nan|\\N)$/i;
const MAX_QUOTED_LENGTH = 80;

/** Results by parser and cell. Most cells of a catalogue repeat from row to row. */
export type ParseCache = Map<CellParser<unknown>, Map<Cell, unknown>>;

function applyParser<Value>(column: ImportColumn, cell: Cell, parseCell: CellParser<Value>): Value {
  if (typeof cell === 'string' && FORMULA_ERROR.test(cell)) throw new RowError('formula_error', column);
  try {
    return parseCell(cell);
  } catch (error) {
    if (!(error instanceof RowError)) throw error;
    const text = String(cell instanceof Date ? cell.toJSON() : cell).replace(/\p{Cc}+/gu, ' ');
    throw new RowError(error.code, column, text.slice(0, MAX_QUOTED_LENGTH));
  }
}

/** Reads the cells of one row by column name. */
export class RowReader {
  constructor(
    private readonly header: Header,
    private readonly cells: Cell[],
    private readonly parseCache: ParseCache,
  ) {}

  readRequired<Value>(column: ImportColumn, parseCell: CellParser<Value>): Value {
    const cell = this.getCell(column);
    if (cell === '') throw new RowError('required', column);
    return this.parseWithCache(column, cell, parseCell);
  }

  /** Returns null if the file has no such column, and `blankValue` if the cell is blank. */
  readOptional<Value>(
    column: ImportColumn,
    parseCell: CellParser<Value>,
    blankValue: Value | null = null,
  ): Value | null {
    if (!this.header.indexesByColumn.has(column)) return null;
    const cell = this.getCell(column);
    if (cell === '' || BLANK_PLACEHOLDER.test(String(cell))) return blankValue;
    return this.parseWithCache(column, cell, parseCell);
  }

  private getCell(column: ImportColumn): Cell {
    let result: Cell = '';
    for (const index of this.header.indexesByColumn.get(column) ?? []) {
      const cell = cleanCell(this.cells[index]);
      if (cell === '') continue;
      if (result !== '' && String(cell) !== String(result)) throw new RowError('conflicting_columns', column);
      result = cell;
    }
    return result;
  }

  private parseWithCache<Value>(column: ImportColumn, cell: Cell, parseCell: CellParser<Value>): Value {
    const results = this.parseCache.get(parseCell) ?? new Map<Cell, unknown>();
    const cachedValue = results.get(cell);
    if (cachedValue !== undefined) return cachedValue as Value;
    const value = applyParser(column, cell, parseCell);
    this.parseCache.set(parseCell, results.set(cell, value));
    return value;
  }
}
