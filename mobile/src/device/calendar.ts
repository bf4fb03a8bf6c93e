export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface CalendarDevice {
  /** Opens the system's new-event form, filled with `event`. The member saves or discards it there. */
  openEventForm: (event: CalendarEvent) => Promise<'opened' | 'denied'>;
}
