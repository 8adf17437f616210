import fc from 'fast-check';

import { Decimal } from '../../formatting/decimal';
import { raiseToFraction } from './growth';

test("raiseToFraction agrees with decimal.js's fractional power to 28 digits", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10_000, max: 110_000 }),
      fc.integer({ min: 0, max: 368 }),
      (scaledBase, numerator) => {
        const base = new Decimal(scaledBase).dividedBy(10_000);
        const expected = base.toPower(new Decimal(numerator).dividedBy(365));
        const relativeError = raiseToFraction(base, numerator, 365).dividedBy(expected).minus(1);
        expect(relativeError.absoluteValue().toNumber()).toBeLessThan(1e-28);
      },
    ),
    { seed: 1, numRuns: 50 },
  );
});
