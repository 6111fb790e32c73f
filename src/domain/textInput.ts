export type LengthRange = { min: number; max: number };

export const DISPLAY_NAME_LENGTH: LengthRange = { min: 2, max: 24 };
export const PARTY_NAME_LENGTH: LengthRange = { min: 3, max: 40 };
export const PASSWORD_LENGTH: LengthRange = { min: 8, max: 128 };
export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_DELAY_SECONDS = 30;

/** Counts code points, as the server does. */
export function hasValidLength(text: string, { min, max }: LengthRange): boolean {
  const codePointCount = [...text].length;
  return codePointCount >= min && codePointCount <= max;
}

export function normalizeName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}
