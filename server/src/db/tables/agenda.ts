export interface SlotPatternRow {
  id: string;
  offer_id: string;
  weekdays: number[];
  start_time: string;
  end_time: string;
  interval_minutes: number;
  capacity: number;
  /** The last local date for which slots have been generated. */
  generated_through: string;
}

interface ClosedDayRow {
  provider_id: string;
  day: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    slot_patterns: SlotPatternRow;
    closed_days: ClosedDayRow;
  }
}
