/** A zone in which `now` is between 12:00 and 13:00, so that no test crosses midnight. */
export function getMiddayTimeZone(now: Date): string {
  // The sign of an Etc zone is inverted: Etc/GMT+3 is three hours behind UTC.
  const hoursBehind = now.getUTCHours() - 12;
  return `Etc/GMT${hoursBehind < 0 ? '' : '+'}${hoursBehind}`;
}
