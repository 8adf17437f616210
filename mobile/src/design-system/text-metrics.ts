const MIN_SINGLE_LINE_FONT_SIZE = 24;

/** Returns the advance width of an Inter character in em, rounded up across the three weights. */
function estimateCharacterWidth(character: string): number {
  if (/[\s.,:'ijlI]/.test(character)) return 0.3;
  if (/[frt]/.test(character)) return 0.42;
  if (/[MWmw%]/.test(character)) return 1.06;
  if (/[A-Z]/.test(character)) return 0.78;
  return /[a-z]/.test(character) ? 0.62 : 0.66;
}

const ASCII_WIDTHS = Array.from({ length: 128 }, (_, code) =>
  estimateCharacterWidth(String.fromCharCode(code)),
);

/** Returns the estimated width of `text` in em. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    width += ASCII_WIDTHS[character.charCodeAt(0)] ?? estimateCharacterWidth(character);
  }
  return width;
}

/** Returns the estimated width in em of the longest part of `text` that cannot wrap. */
export function estimateLongestWordWidth(text: string): number {
  return Math.max(...text.split(' ').map(estimateTextWidth));
}

/**
 * Returns the largest font size up to `preferredSize` at which `text` fits `availableWidth`.
 * Text of several words wraps instead of shrinking below `MIN_SINGLE_LINE_FONT_SIZE`.
 */
export function fitFontSize(text: string, availableWidth: number, preferredSize: number): number {
  const singleLineSize = availableWidth / estimateTextWidth(text);
  const wrappedSize = Math.min(
    availableWidth / estimateLongestWordWidth(text),
    MIN_SINGLE_LINE_FONT_SIZE,
  );
  return Math.floor(Math.min(preferredSize, Math.max(singleLineSize, wrappedSize)));
}
