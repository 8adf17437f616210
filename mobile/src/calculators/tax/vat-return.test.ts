import { presentTool, runTool } from '../../../test-support/run-tool';
import { vatReturnTool } from './vat-return';

test('calculates the reference example', () => {
  const inputs = { sales: '100000', mode: 'exclusive' };
  expect(runTool(vatReturnTool, inputs).outputs).toMatchObject({
    vatPayable: '16000.00',
    outputVat: '16000.00',
    inputVat: '0.00',
  });
});

test('returns a negative amount when input VAT is larger', () => {
  expect(
    runTool(vatReturnTool, { sales: '11650', purchases: '23300' }, { today: '2027-02-10' }).outputs,
  ).toEqual({ vatPayable: '-1650.00', outputVat: '1650.00', inputVat: '3300.00' });
});

test('shows a negative amount as a refund, with the due date', () => {
  expect(presentTool(vatReturnTool, { sales: '0', purchases: '1160' }).headline).toEqual({
    label: 'VAT refund due to you',
    value: 'K160.00',
    caption: 'Return due by 18 Jan 2027',
  });
});

test('totals a refund as a positive amount, from the VAT on purchases', () => {
  const [{ lines, total }] = presentTool(vatReturnTool, {
    sales: '11600',
    purchases: '23200',
  }).sections;
  expect([...lines, total].map(({ label, value }) => [label, value])).toEqual([
    ['VAT on purchases', 'K3,200.00'],
    ['VAT on sales', '−K1,600.00'],
    ['Refund due to you', 'K1,600.00'],
  ]);
});
