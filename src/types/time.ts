/** A journal day as `YYYY-MM-DD`. String order is chronological order. */
export type DayKey = string;

/** A wall-clock time as `HH:mm`, from `00:00` to `23:59`. */
export type TimeOfDay = string;

/** An instant and the IANA zone in which to interpret it. */
export interface ZonedTime {
  timestamp: number;
  timeZone: string;
}
