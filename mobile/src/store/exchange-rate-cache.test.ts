import fc from 'fast-check';

import { invertRate } from '../../test-support/exchange-rate-fixtures';
import { toKwachaPerUnit } from './exchange-rate-cache';

it('recovers every four-decimal rate from its inverse', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1_000, max: 9_999_999 }), (tenThousandths) => {
      const rate = tenThousandths / 10_000;
      expect(toKwachaPerUnit(invertRate(rate)).toNumber()).toBe(rate);
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
