export function addMinutes(time: Date, minutes: number): Date {
  return new Date(time.getTime() + minutes * 60_000);
}

/** `minutes` from the start of the current minute; negative for the past. */
export function getTimeFromNow(minutes: number): Date {
  return addMinutes(new Date(new Date().setSeconds(0, 0)), minutes);
}
