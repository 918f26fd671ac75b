export const CODE_LENGTH = 6;

// These two mirror the server, which enforces them.
const CODE_LIFETIME_MS = 10 * 60_000;
const RESEND_DELAY_SECONDS = 30;

/** Catches typing slips only. The roster decides which addresses exist. */
export function isPlausibleEmail(text: string): boolean {
  return /^[^\s@]+@[^\s@]+$/.test(text.trim());
}

export function isCodeUnexpired(
  codeSentAt: number | null,
  now: number,
): boolean {
  return codeSentAt !== null && now - codeSentAt < CODE_LIFETIME_MS;
}

/** Returns 0 when `codeSentAt` is after `now`, which means that the phone's clock was set back. */
export function getResendWaitSeconds(
  codeSentAt: number | null,
  now: number,
): number {
  if (codeSentAt === null || codeSentAt > now) {
    return 0;
  }
  const elapsedSeconds = Math.floor((now - codeSentAt) / 1000);
  return Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds);
}

/** Returns the digits of the input's `text`. A whole code pasted after `previousCode` replaces it. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isCodeAppended =
    digits.startsWith(previousCode) &&
    digits.length - previousCode.length >= CODE_LENGTH;
  const startIndex = isCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
