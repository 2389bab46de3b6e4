export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  /**
   * Opens the system's form for a new entry. Android always answers `closed`, since it does not
   * report what the user did. `unavailable` means that access is denied or there is no calendar app.
   */
  addEntry(entry: CalendarEntry): Promise<'saved' | 'closed' | 'unavailable'>;
}
