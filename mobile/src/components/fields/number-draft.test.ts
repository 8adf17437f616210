import { editDraft, getDraftValue } from './number-draft';

function editFormattedText(formattedText, ...texts) {
  return getDraftValue(texts.reduce(editDraft, { text: formattedText, hasAppGrouping: true }));
}

test.each([
  ['backspace', ['40,00'], '4000'],
  ['two backspaces', ['40,00', '40,0'], '400'],
  ['a digit at the end', ['40,0005'], '400005'],
  ['a digit in the middle', ['40,0500'], '400500'],
  ['a decimal point', ['40,000.', '40,000.5'], '40000.5'],
])("%s on 40,000 ignores the app's separator", (_name, texts, expectedValue) => {
  expect(editFormattedText('40,000', ...texts)).toBe(expectedValue);
});

test.each([
  ['a pasted amount', ['1250,50'], '1250,50'],
  ['an amount typed over the selection', ['1', '12', '12,', '12,5'], '12,5'],
])('%s keeps its own comma', (_name, texts, expectedValue) => {
  expect(editFormattedText('40,000', ...texts)).toBe(expectedValue);
});
