import { runTool } from '../../../test-support/run-tool';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';
import { RateReader } from '../../rate-pack/rate-reader';
import { formatMessage } from '../engine/message';
import { microloanTool } from './microloan';

test('calculates the reference example', () => {
  const inputs = { principal: '500', feeRate: '18', dayCount: '30' };
  expect(runTool(microloanTool, inputs).outputs).toMatchObject({
    totalRepayment: '590.00',
    totalCost: '90.00',
    annualPercentageRate: '219.00',
  });
});

test('bases the yearly rate on the amount received', () => {
  expect(
    runTool(microloanTool, { principal: '1000', feeRate: '10', dayCount: '73', upfrontFee: '200' })
      .outputs,
  ).toEqual({ totalRepayment: '1100.00', totalCost: '300.00', annualPercentageRate: '187.50' });
});

test('takes its presets from the pack', () => {
  const presets = microloanTool.getPresets(new RateReader(BUNDLED_PACK, '2027-01-11'));
  expect(presets.map(({ label }) => formatMessage(label))).toEqual([
    '7 days · 10%',
    '14 days · 14%',
    '21 days · 17%',
    '30 days · 18%',
  ]);
});
