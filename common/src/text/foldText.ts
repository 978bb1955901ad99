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
