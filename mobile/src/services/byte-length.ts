/** Returns the size of `text` in UTF-8. */
export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
