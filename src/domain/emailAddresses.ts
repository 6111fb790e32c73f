export const MAX_INVITATIONS_PER_REQUEST = 200;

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
