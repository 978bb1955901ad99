import type { Resource } from '@vieiro/common/api/types';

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

export function buildResourceSearchText({ name, town, aliases }: Resource): string {
  return buildSearchText([...Object.values(name), town, ...(aliases ?? [])]);
}

/** A search text matches `query` when it contains each of the returned prefixes. */
export function listSearchPrefixes(query: string): string[] {
  const words = foldText(query).split(' ').filter(Boolean);
  return [...new Set(words)].map((word) => ` ${word}`);
}
