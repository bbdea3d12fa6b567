export interface Clock {
  now(): Date;
  /** Returns the phone's IANA time zone, such as `Europe/London`. */
  getTimeZone(): string;
}
