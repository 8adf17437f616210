import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { AUTHORITIES } from './authorities';
import { getAuthorityDetails, listOtherSources } from './authority-details';

function getDetails(authorityId: string, today = '2027-01-11') {
  return getAuthorityDetails(
    AUTHORITIES.find(({ id }) => id === authorityId)!,
    BUNDLED_PACK,
    today,
  );
}

describe('authorities', () => {
  it('cover every source of the bundled pack', () => {
    expect(listOtherSources(BUNDLED_PACK)).toEqual([]);
  });

  it.each(AUTHORITIES)('$name has dated figures and a tool that relies on them', ({ id }) => {
    const { figures, toolIds } = getDetails(id);
    expect(figures).not.toHaveLength(0);
    expect(toolIds).not.toHaveLength(0);
  });

  it('credit the converter to the Bank of Zambia', () => {
    expect(getDetails('boz').toolIds).toContain('exchange-rates');
  });

  it('date a figure by the revision in force', () => {
    const { figures } = getDetails('napsa', '2025-06-01');
    expect(figures.find(({ id }) => id === 'napsa-ceiling')?.asOf).toBe('2025-01-01');
  });
});
