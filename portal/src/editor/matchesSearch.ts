import { foldText } from '@vieiro/common/text/foldText';

/** Whether `texts` contain every word of `search`, ignoring case and accents. */
export function matchesSearch(search: string, texts: (string | null | undefined)[]): boolean {
  const foldedText = foldText(texts.join(' '));
  return foldText(search)
    .split(' ')
    .every((word) => foldedText.includes(word));
}
