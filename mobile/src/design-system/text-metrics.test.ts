import { estimateTextWidth, fitFontSize } from './text-metrics';

test('a short amount keeps the preferred size', () => {
  expect(fitFontSize('K25,237.20', 318, 38)).toBe(38);
});

test.each(['K1,000,000,000.00', 'K999,999,999,999,999.99'])('%s fits a 248 dp card', (amount) => {
  expect(fitFontSize(amount, 248, 57) * estimateTextWidth(amount)).toBeLessThanOrEqual(248);
});

test('a headline of several words wraps instead of becoming small', () => {
  expect(fitFontSize('Offer A costs K361.86 less than offer B', 248, 38)).toBe(24);
});
