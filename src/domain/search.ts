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
