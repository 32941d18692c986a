/** Whether `typedName` confirms the deletion of `name`. Case, spacing and a keyboard's smart punctuation do not count. */
export function matchesTypedName(typedName: string, name: string): boolean {
  return normalizeName(typedName) === normalizeName(name);
}

function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
