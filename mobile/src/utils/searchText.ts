import type { Resource } from '@vieiro/common/api/types';
import { foldText } from '@vieiro/common/text/foldText';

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
