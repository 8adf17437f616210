import { fitColumns } from './schedule-table';

const SMALL_PHONE_WIDTH = 288;

function createTable(payment, balance) {
  return {
    headers: ['Month', 'Payment', 'Interest', 'Balance'],
    rows: [['360', payment, payment, balance]],
  };
}

test('a home loan fits in columns on a small phone', () => {
  const layout = fitColumns(createTable('23,339.11', '999,994.22'), SMALL_PHONE_WIDTH, 1);

  expect(layout.fontSize).toBeGreaterThanOrEqual(12);
});

test('the largest amounts stack', () => {
  const table = createTable('833,333,333.33', '1,000,000,000.00');

  expect(fitColumns(table, SMALL_PHONE_WIDTH, 1)).toBeNull();
});

test('rows stack at font scale 2', () => {
  expect(fitColumns(createTable('3,113.58', '99,219.75'), SMALL_PHONE_WIDTH, 2)).toBeNull();
});
