const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[\s'’‘´`"“”«».,;:!?¡¿()/·–-]+/g;

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Returns the lower-case words of `text` without accents, separated by single spaces. */
export function foldText(text: string): string {
  return removeAccents(text.toLowerCase()).replace(WORD_SEPARATORS, ' ').trim();
}
