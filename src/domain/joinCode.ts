export const JOIN_CODE_LENGTH = 10;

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
