/** The length that the server checks: an emoji is one, where `text.length` counts two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
