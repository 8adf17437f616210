import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../test-support/fake-services';
import { createNewerPack, NEWER_VERSION } from '../test-support/pack-fixtures';
import { renderApp } from '../test-support/render-app';
import { findRevision } from './rate-pack/revisions';

/** The least that validation accepts: one revision per table, one point per indicator, no label. */
const SPARSE_PACK = createNewerPack((pack) => {
  for (const table of Object.values(pack.tables)) {
    Object.assign(table, findRevision(table, pack.effectiveDate), { history: undefined });
    table.rows.forEach((row) => delete row.label);
  }
  pack.indicators = [...new Map(pack.indicators.map((point) => [point.indicator, point])).values()];
  pack.guides = [];
});

function launchWithStoredPack(name, now) {
  const services = createFakeServices({ isOnline: false, now });
  services.storage.seedValues({
    'rate-pack/download': { pack: SPARSE_PACK, previousVersion: '2027.01.01.01', changes: [] },
  });
  return renderApp({ services, route: { name } });
}

test('the sparse pack is activated at launch', async () => {
  await launchWithStoredPack('About');
  expect(screen.getByText(`Rate pack ${NEWER_VERSION}`)).toBeOnTheScreen();
});

describe.each([2010, 2027, 2150])('with a sparse stored pack and a clock in %i', (year) => {
  it.each(['Home', 'Markets', 'Fuel', 'TaxCalendar', 'Sources'])('%s renders', async (name) => {
    await launchWithStoredPack(name, new Date(year, 5, 1));
    expect(screen.queryByText('Something went wrong')).toBeNull();
    // Android's SVG parser throws on a path with a coordinate that is not finite.
    const paths = screen.UNSAFE_root.findAll(({ props }) => typeof props.d === 'string');
    expect(paths.map(({ props }) => props.d).join()).not.toMatch(/NaN|Infinity/);
  });
});
