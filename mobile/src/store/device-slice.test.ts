import { createTestStore } from '../../test-support/create-test-store';
import { createFakeServices } from '../../test-support/fake-services';
import { RateReader } from '../rate-pack/rate-reader';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { selectToday } from './device-slice';

async function getTodayAt(time: string) {
  const store = await createTestStore(createFakeServices({ now: new Date(time) }));
  return selectToday(store.getState());
}

describe('selectToday', () => {
  it('is the local date at 00:30 in Lusaka, when UTC is still on the previous day', async () => {
    expect(await getTodayAt('2098-02-01T00:30:00+02:00')).toBe('2098-02-01');
  });

  it('selects the 2027 VAT rate at 00:30 on 2027-01-01 in Lusaka', async () => {
    const rates = new RateReader(BUNDLED_PACK, await getTodayAt('2027-01-01T00:30:00+02:00'));
    expect(rates.getFigure('vat').toNumber()).toBe(0.165);
  });

  it("is the pack's effectiveDate when the clock is reset to 2010", async () => {
    expect(await getTodayAt('2010-01-01T12:00:00+02:00')).toBe(BUNDLED_PACK.effectiveDate);
  });
});
