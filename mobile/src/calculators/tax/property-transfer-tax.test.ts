import { runTool } from '../../../test-support/run-tool';
import { propertyTransferTaxTool } from './property-transfer-tax';

test('calculates the reference example', () => {
  const inputs = { assetType: 'land', assetValue: '1000000' };
  expect(runTool(propertyTransferTaxTool, inputs).outputs).toMatchObject({ tax: '80000.00' });
});

test('taxes a mining licence at its own rate', () => {
  expect(
    runTool(propertyTransferTaxTool, { assetType: 'mining-licence', assetValue: '1000' }).outputs,
  ).toEqual({ tax: '100.00', netProceeds: '900.00' });
});
