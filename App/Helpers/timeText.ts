import moment from 'moment';

/** Formats a timestamp as local 24-hour time: "14:31:52". */
export function formatClockTime(timestampMs: number): string {
  return moment(timestampMs).format('HH:mm:ss');
}

/** Formats a duration in its two largest units: "14 s", "2 min 5 s", "1 h 3 min". */
export function formatElapsedTime(durationMs: number): string {
  const duration = moment.duration(Math.max(0, durationMs));
  const hours = Math.floor(duration.asHours());
  if (hours > 0) {
    return `${hours} h ${duration.minutes()} min`;
  }
  if (duration.minutes() > 0) {
    return `${duration.minutes()} min ${duration.seconds()} s`;
  }
  return `${duration.seconds()} s`;
}
