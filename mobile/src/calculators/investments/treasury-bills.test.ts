import { createNewerPack, getRow } from '../../../test-support/pack-fixtures';
import { presentTool, runTool } from '../../../test-support/run-tool';
import { treasuryBillsTool } from './treasury-bills';

const BILL = { faceValue: '50000', tenor: '182', yieldRate: '9.1' };

test('takes tax and the fee from the interest', () => {
  expect(runTool(treasuryBillsTool, BILL).outputs).toEqual({
    netReturn: '1714.54',
    price: '95.6594',
    cost: '47829.70',
    interest: '2170.30',
    withholdingTax: '434.06',
    handlingFee: '21.70',
  });
});

test('reproduces the published auction price at the latest yield', () => {
  expect(runTool(treasuryBillsTool, { faceValue: '10000', tenor: '364' }).outputs.price).toBe(
    '90.9317',
  );
});

test('costs the face value at a yield of 0', () => {
  expect(runTool(treasuryBillsTool, { ...BILL, yieldRate: '0' }).outputs).toMatchObject({
    netReturn: '0.00',
    cost: '50000.00',
  });
});

test('shows the yield after tax beside inflation', () => {
  expect(presentTool(treasuryBillsTool, BILL).chart.bars.map(({ amount }) => amount.text)).toEqual([
    '9.10%',
    '7.19%',
    '6.40%',
  ]);
});

test.each([
  ['9.1', true],
  ['7', false],
])('marks a yield of %s percent only if it beats inflation after tax', (yieldRate, expected) => {
  expect(presentTool(treasuryBillsTool, { ...BILL, yieldRate }).chart.bars[1].isHighlighted).toBe(
    expected,
  );
});

test('notes the minimum bid only below it', () => {
  expect(runTool(treasuryBillsTool, { faceValue: '999.99' }).notes.join()).toContain(
    'smallest bid is K1,000',
  );
  expect(runTool(treasuryBillsTool, { faceValue: '1000' }).notes.join()).not.toContain(
    'smallest bid',
  );
});

test('takes the tax rate from the pack', () => {
  const pack = createNewerPack((draft) => {
    getRow(draft, 'withholding-tax-resident', 'government-securities').rate = 0.1;
  });
  expect(presentTool(treasuryBillsTool, BILL, { pack }).sections[1].lines[1]).toMatchObject({
    working: 'K2,170.30 × 10%',
    value: '−K217.03',
  });
});
