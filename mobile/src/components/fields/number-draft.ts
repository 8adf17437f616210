/** The text of a number field while it is being edited. */
export interface NumberDraft {
  text: string;
  /** True while every comma in `text` is a thousands separator that the app inserted. */
  hasAppGrouping: boolean;
}

/** Returns the part of `nextText` that lies between its common prefix and suffix with `text`. */
function findInsertedText(text: string, nextText: string): string {
  const commonLength = Math.min(text.length, nextText.length);
  let prefixLength = 0;
  while (prefixLength < commonLength && text[prefixLength] === nextText[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < commonLength &&
    text.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return nextText.slice(prefixLength, nextText.length - suffixLength);
}

/** A deletion, a digit or a dot keeps the app's grouping. A typed comma or a paste ends it. */
export function editDraft({ text, hasAppGrouping }: NumberDraft, nextText: string): NumberDraft {
  return {
    text: nextText,
    hasAppGrouping: hasAppGrouping && /^[\d.]?$/.test(findInsertedText(text, nextText)),
  };
}

/** Returns the text to parse. Backspace on `40,000` leaves `40,00`, which is 4000 and not 40.00. */
export function getDraftValue({ text, hasAppGrouping }: NumberDraft): string {
  return hasAppGrouping ? text.replaceAll(',', '') : text;
}
