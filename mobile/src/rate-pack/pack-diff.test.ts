import { createNewerPack, getRow, getTable } from '../../test-support/pack-fixtures';
import type { RatePack } from '../api/types.gen';
import { BUNDLED_PACK } from './bundled-pack';
import { describeFigureChange, diffPacks } from './pack-diff';

const TODAY = '2027-01-11';

function describeChanges(newPack: RatePack, oldPack = BUNDLED_PACK) {
  return diffPacks(oldPack, newPack, TODAY).flatMap(({ figures }) =>
    figures.map(describeFigureChange),
  );
}

function announceVatRate(pack: RatePack) {
  const table = getTable(pack, 'vat');
  const { history = [], asOf, rows, sourceIds } = table;
  table.history = [...history, { asOf, rows, sourceIds }];
  table.asOf = '2027-07-01';
  table.rows = [{ from: 0, to: null, rate: 0.17, fixed: 0 }];
}

describe('diffPacks', () => {
  it('lists nothing when only the version differs', () => {
    expect(describeChanges(createNewerPack())).toEqual([]);
  });

  it('names a changed price', () => {
    const oldPack = createNewerPack((pack) => (getRow(pack, 'fuel-prices', 'diesel').rate = 38.18));
    expect(describeChanges(BUNDLED_PACK, oldPack)).toEqual(['Diesel K38.18 to K35.38']);
  });

  it('shows a rate without binary rounding error', () => {
    const newPack = createNewerPack((pack) => (getRow(pack, 'vat').rate = 0.145));
    expect(describeChanges(newPack)).toEqual(['VAT rate 16.5% to 14.5%']);
  });

  it('shows a moved band boundary as removed and added bands', () => {
    const newPack = createNewerPack((pack) => {
      const [firstBand, secondBand] = getTable(pack, 'paye').rows;
      firstBand!.to = 5500;
      secondBand!.from = 5500;
    });
    expect(describeChanges(newPack)).toEqual([
      'K0 to K5,100 0%, removed',
      'K5,100 to K7,100 20%, removed',
      'K0 to K5,500 0%, new',
      'K5,500 to K7,100 20%, new',
    ]);
  });

  it('dates a rate that is announced for later', () => {
    expect(diffPacks(BUNDLED_PACK, createNewerPack(announceVatRate), TODAY)).toEqual([
      {
        title: 'VAT rate',
        asOf: '2027-07-01',
        figures: [{ label: 'VAT rate', before: '16.5%', after: '17%' }],
      },
    ]);
  });

  it('does not repeat a rate that the old pack already announced', () => {
    const pack = createNewerPack(announceVatRate);
    expect(describeChanges(pack, pack)).toEqual([]);
  });

  it('compares the newest point of an indicator', () => {
    const point = { indicator: 'inflation', period: '2027-01', value: 6.1, source: 'zamstats' };
    const newPack = createNewerPack((pack) => pack.indicators.push(point));
    expect(describeChanges(newPack)).toEqual(['Annual inflation 6.4% to 6.1%']);
  });
});
