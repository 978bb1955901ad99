const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s'’‘´`"“”«».,;:!?¡¿()/·–-]+/g;

/** Returns the lower-case words of `text` without accents, separated by single spaces. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

/** Every word is preceded by a space, so a substring test finds the start of a word. */
export function buildSearchText(texts: (string | null | undefined)[]): string {
  return ` ${foldText(texts.join(' '))}`;
}

/** A search text matches `query` when it contains each of the returned prefixes. */
export function listSearchPrefixes(query: string): string[] {
  const words = foldText(query).split(' ').filter(Boolean);
  return [...new Set(words)].map((word) => ` ${word}`);
}
