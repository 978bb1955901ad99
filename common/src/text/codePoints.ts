/** The length that the server checks: an emoji is one, where `text.length` counts two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  return Array.from(text).reduce((byteCount, character) => {
    const codePoint = character.codePointAt(0) ?? 0;
    if (codePoint < 0x80) return byteCount + 1;
    if (codePoint < 0x800) return byteCount + 2;
    return byteCount + (codePoint < 0x10000 ? 3 : 4);
  }, 0);
}
