import fc from 'fast-check';

import { runTool } from '../../../test-support/run-tool';
import { Decimal, NGWEE } from '../../formatting/decimal';
import { netToGrossTool } from './net-to-gross';
import { payeTool } from './paye';

test('calculates the reference example', () => {
  const inputs = { netPay: '20000' };
  expect(runTool(netToGrossTool, inputs).outputs).toMatchObject({ grossPay: '30922.81' });
});

function getTakeHomePay(grossPay, includeContributions) {
  return new Decimal(
    runTool(payeTool, { grossPay: grossPay.toFixed(2), includeContributions }).outputs.takeHomePay,
  );
}

const netPays = fc.integer({ min: 100, max: 6_000_000 }).map((ngwee) => NGWEE.times(ngwee));

test('round-trips with the PAYE tool', () => {
  fc.assert(
    fc.property(netPays, fc.boolean(), (netPay, includeContributions) => {
      const { grossPay } = runTool(netToGrossTool, {
        netPay: netPay.toFixed(2),
        includeContributions,
      }).outputs;
      expect(getTakeHomePay(new Decimal(grossPay), includeContributions).toFixed(2)).toBe(
        netPay.toFixed(2),
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('returns a gross pay that no lower neighbour can replace', () => {
  fc.assert(
    fc.property(netPays, (netPay) => {
      const grossPay = new Decimal(
        runTool(netToGrossTool, { netPay: netPay.toFixed(2) }).outputs.grossPay,
      );
      for (let ngwee = 1; ngwee <= 12; ngwee += 1) {
        expect(getTakeHomePay(grossPay.minus(NGWEE.times(ngwee)), true).lessThan(netPay)).toBe(
          true,
        );
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('gives a gross of 0 for a net of 0', () => {
  expect(runTool(netToGrossTool, { netPay: '0' }).outputs.grossPay).toBe('0.00');
});
