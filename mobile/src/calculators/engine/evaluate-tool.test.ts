import { runTool } from '../../../test-support/run-tool';
import { defineBoolField, defineMoneyField, definePercentField } from './fields';
import { asMoney, asPercent } from './quantity';
import { defineTool } from './tool';

const echoTool = defineTool({
  id: 'echo',
  category: 'tax',
  guideId: 'none',
  rateTableIds: ['treasury-bill-yields'],
  inputSchema: [
    defineMoneyField('amount', { required: true }),
    defineBoolField('hasFee', false),
    defineMoneyField('fee', { required: true }),
    definePercentField('yieldRate'),
  ],
  defaults: {
    yieldRate: (_inputs, { rates }) => rates.getFigure('treasury-bill-yields', '364').times(100),
  },
  visibility: { fee: ({ hasFee }) => hasFee },
  calculateResult: ({ amount, fee, yieldRate }) => ({
    outputs: {
      cube: asMoney(amount.toPower(3)),
      fee: asMoney(fee),
      yieldRate: asPercent(yieldRate),
    },
    sections: [],
  }),
});

test('requires a required field only while it is shown', () => {
  expect([
    runTool(echoTool, { amount: '1' }).errors,
    runTool(echoTool, { amount: '1', hasFee: true }).errors,
  ]).toEqual([undefined, { fee: 'Required' }]);
});

test('ignores the text of a hidden field', () => {
  expect(runTool(echoTool, { amount: '1', fee: 'abc' }).outputs.fee).toBe('0.00');
});

test.each([undefined, '', '  '])('takes the default from the pack for %j', (yieldRate) => {
  expect(runTool(echoTool, { amount: '1', yieldRate }).outputs.yieldRate).toBe('10.00');
});

test('requires a value when the pack has no default on that date', () => {
  expect(runTool(echoTool, { amount: '1' }, { today: '2020-01-01' }).errors).toEqual({
    yieldRate: 'Required',
  });
});

test('gives a message in place of a result above the limit', () => {
  expect(runTool(echoTool, { amount: '100000' }).errors.result).toMatch('too large');
});
