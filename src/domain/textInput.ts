export type LengthRange = { min: number; max: number };

export const DISPLAY_NAME_LENGTH: LengthRange = { min: 2, max: 24 };
export const PARTY_NAME_LENGTH: LengthRange = { min: 3, max: 40 };
export const PASSWORD_LENGTH: LengthRange = { min: 8, max: 128 };
export const SIGN_IN_CODE_LENGTH = 6;
export const CODE_RESEND_DELAY_SECONDS = 30;
export const JOIN_CODE_LENGTH = 10;
export const MAX_INVITATIONS_PER_REQUEST = 200;

/** Counts code points, as the server does. */
export function hasValidLength(text: string, { min, max }: LengthRange): boolean {
  const codePointCount = [...text].length;
  return codePointCount >= min && codePointCount <= max;
}

export function normalizeName(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Catches typing errors early. The server validates addresses in full. */
export function isCompleteAddress(address: string): boolean {
  return /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(address);
}

/** Returns the distinct addresses of a typed or pasted list, including incomplete ones. */
export function parseAddressList(text: string): string[] {
  const entries = text.replace(/["“][^"“”\n]*["”]\s*</g, '<').split(/[,;\r\n]+|(?<=>)/);
  return [...new Set(entries.flatMap(parseAddressEntry))];
}

function parseAddressEntry(entry: string): string[] {
  const words = entry
    .toLowerCase()
    .split(/[\s<>()"“”]+|mailto:/)
    .map(word => word.replace(/^'|['.]$/g, ''))
    .filter(word => word !== '');
  // Beside an address, the other words are a name, unless one looks like an address without its @.
  const lacksAtSign = (word: string): boolean =>
    !entry.includes('<') && /\w{2}\.[a-z]{2,}$/.test(word);
  const addresses = words.filter(word => word.includes('@') || lacksAtSign(word));
  return addresses.length > 0 || words.length === 0 ? addresses : [words.join(' ')];
}

/** Whether the change from `previousText` was a paste, or a separator typed after an address. */
export function isAddressListComplete(previousText: string, text: string): boolean {
  const isPastedList = text.length > previousText.length + 1 && /@.*[\s,;>]/s.test(text);
  return isPastedList || /@\S*[\s,;]$/.test(text);
}

export function buildJoinLink(joinCode: string): string {
  return `fanfare://join/${joinCode}`;
}

export function formatJoinCode(joinCode: string): string {
  return joinCode.replace(/^(.{5})(.+)/, '$1-$2');
}

/** Accepts a code as typed, or a pasted message that contains the join link. */
export function parseJoinCode(text: string): string {
  const code = /fanfare:\/\/join\/([\w-]+)/i.exec(text)?.[1] ?? text;
  return code.toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Ignores case and accents. */
export function containsSearchText(name: string, searchText: string): boolean {
  return foldText(name).includes(foldText(searchText.trim()));
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}
