/** Letters whose accent is not a separable combining mark, and case variants with no one-to-one mapping. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };

const NON_ASCII_PATTERN = /[\u0080-\uFFFF]/;

function foldText(text: string): string {
  // On Android, each `normalize` call goes through Java.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[øłđßæœıς]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Returns a predicate for text that contains every word of `query`, ignoring case and accents. */
export function createTextMatcher(query: string): (text: string) => boolean {
  const terms = foldText(query).split(/\s+/).filter(Boolean);
  return (text) => {
    if (terms.length === 0) return true;
    const foldedText = foldText(text);
    return terms.every((term) => foldedText.includes(term));
  };
}
