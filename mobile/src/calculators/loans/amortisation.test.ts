import fc from 'fast-check';

import { NGWEE, sumDecimals } from '../../formatting/decimal';
import { calculateLoan, LOAN_METHODS } from './amortisation';

const loanTerms = fc.record({
  principal: fc
    .oneof(fc.integer({ min: 1, max: 2000 }), fc.integer({ min: 1, max: 2_000_000_000 }))
    .map((ngwee) => NGWEE.times(ngwee)),
  annualRate: fc
    .oneof(fc.integer({ min: 0, max: 500 }), fc.integer({ min: 0, max: 100_000 }))
    .map((basisPoints) => NGWEE.times(basisPoints)),
  monthCount: fc.integer({ min: 1, max: 360 }),
  method: fc.constantFrom(...LOAN_METHODS),
});

function checkLoans(check) {
  fc.assert(
    fc.property(loanTerms, (terms) => check(calculateLoan(terms), terms)),
    { seed: 1, numRuns: 300 },
  );
}

test('a schedule repays exactly its principal', () => {
  checkLoans(({ payments }, { principal }) => {
    const repaid = sumDecimals(payments.map(({ amount, interest }) => amount.minus(interest)));
    expect(repaid.toFixed(2)).toBe(principal.toFixed(2));
  });
});

test('the interest of a schedule adds up to the total', () => {
  checkLoans(({ payments, totalInterest }) => {
    expect(sumDecimals(payments.map(({ interest }) => interest)).toFixed(2)).toBe(
      totalInterest.toFixed(2),
    );
  });
});

test('no payment has negative interest, principal or balance', () => {
  checkLoans(({ payments }) => {
    const amounts = payments.flatMap(({ amount, interest, balance }) => [
      interest,
      amount.minus(interest),
      balance,
    ]);
    expect(amounts.filter((amount) => amount.lessThan(0))).toEqual([]);
  });
});

test('a schedule never runs past its term', () => {
  checkLoans(({ payments }, { monthCount }) => {
    expect(payments.length).toBeLessThanOrEqual(monthCount);
  });
});
