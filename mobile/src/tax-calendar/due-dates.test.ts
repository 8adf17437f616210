import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { RateReader } from '../rate-pack/rate-reader';
import { formatDaysLeft, listDueDates } from './due-dates';

function summarizeDueDates(today, audience) {
  return listDueDates(new RateReader(BUNDLED_PACK, today), audience).map(
    ({ date, daysLeft, payments }) => [date, daysLeft, payments.map((p) => p.obligationId)],
  );
}

function findPayment(obligationId, today, pack = BUNDLED_PACK) {
  return listDueDates(new RateReader(pack, today))
    .flatMap(({ date, payments }) => payments.map((payment) => ({ date, ...payment })))
    .find((payment) => payment.obligationId === obligationId);
}

function createPackWithVatDay(day, asOf) {
  const table = BUNDLED_PACK.tables['due-days'];
  const rows = table.rows.map((row) => (row.key === 'vat' ? { ...row, fixed: day } : row));
  const history = [{ asOf: table.asOf, rows: table.rows, sourceIds: table.sourceIds }];
  const tables = { ...BUNDLED_PACK.tables, 'due-days': { ...table, asOf, rows, history } };
  return { ...BUNDLED_PACK, tables };
}

test('lists the next date of each obligation, soonest first', () => {
  expect(summarizeDueDates('2027-01-11')).toEqual([
    ['2027-01-14', 3, ['turnover-tax', 'rental-income-tax', 'withholding-tax']],
    ['2027-01-18', 7, ['vat']],
    ['2027-02-10', 30, ['paye', 'napsa', 'nhima', 'skills-levy']],
    ['2027-04-10', 89, ['provisional-tax']],
    ['2027-06-21', 161, ['annual-return']],
  ]);
});

test("lists only an audience's obligations", () => {
  expect(summarizeDueDates('2027-01-11', 'landlord')).toEqual([
    ['2027-01-14', 3, ['rental-income-tax']],
    ['2027-01-18', 7, ['vat']],
  ]);
});

test.each([
  ['paye', '2027-01-10', '2027-01-10', 'For December 2026'],
  ['paye', '2027-01-31', '2027-02-10', 'For January 2027'],
  ['vat', '2027-12-19', '2028-01-18', 'For December 2027'],
  ['provisional-tax', '2027-04-10', '2027-04-10', 'For quarter 1 of 2027'],
  ['provisional-tax', '2027-10-11', '2028-01-10', 'For quarter 4 of 2027'],
  ['annual-return', '2027-06-21', '2027-06-21', 'For the 2026 tax year'],
  ['annual-return', '2027-06-22', '2028-06-21', 'For the 2027 tax year'],
])('%s seen on %s is due on %s', (obligationId, today, date, period) => {
  expect(findPayment(obligationId, today)).toMatchObject({ date, period });
});

test('a coming revision moves only the dates that it covers', () => {
  const pack = createPackWithVatDay(25, '2027-02-01');
  expect(findPayment('vat', '2027-01-11', pack).date).toBe('2027-01-18');
  expect(findPayment('vat', '2027-01-19', pack).date).toBe('2027-02-25');
});

test('a due day past the end of a month falls on its last day', () => {
  const pack = createPackWithVatDay(31, '2027-01-01');
  expect(findPayment('vat', '2027-02-02', pack).date).toBe('2027-02-28');
});

test.each([
  [0, 'Due today'],
  [1, 'Due tomorrow'],
  [2, '2 days left'],
])('%i days left reads "%s"', (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});
