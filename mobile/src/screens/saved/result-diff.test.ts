import type { LineView, ResultView } from '../../calculators/engine/result-view';
import { diffResults } from './result-diff';

function createView(lines: LineView[], overrides: Partial<ResultView> = {}): ResultView {
  return {
    inputs: [],
    headline: { label: 'Tax', value: 'K1.00' },
    highlights: [],
    shares: [],
    sections: [{ lines }],
    notes: [],
    sources: [],
    ...overrides,
  };
}

function createEquation(label: string, value: string): LineView {
  return { label, value, isEquation: true };
}

describe('diffResults', () => {
  it('lists nothing for equal results', () => {
    const view = createView([{ label: 'VAT', value: 'K160.00' }]);
    expect(diffResults(view, view)).toEqual([]);
  });

  it('lists a changed line with its previous arithmetic', () => {
    const saved = createView([{ label: 'VAT', working: 'K1,000 × 16%', value: 'K160.00' }]);
    const current = createView([{ label: 'VAT', working: 'K1,000 × 16.5%', value: 'K165.00' }]);
    expect(diffResults(saved, current)).toEqual([
      { label: 'VAT', before: 'K160.00', after: 'K165.00', previousWorking: 'K1,000 × 16%' },
    ]);
  });

  it('pairs a changed band with its predecessor and reports a new band as added', () => {
    const zeroBand = createEquation('K5,100 × 0%', 'K0.00');
    const saved = createView([zeroBand, createEquation('K30,800 × 37%', 'K11,396.00')]);
    const current = createView([
      zeroBand,
      createEquation('K27,800 × 37%', 'K10,286.00'),
      createEquation('K3,000 × 39.5%', 'K1,185.00'),
    ]);
    expect(diffResults(saved, current)).toMatchObject([
      { label: 'K27,800 × 37%', before: 'K11,396.00', after: 'K10,286.00' },
      { label: 'K3,000 × 39.5%', before: null, after: 'K1,185.00' },
    ]);
  });

  it('reports a line that no longer applies as removed', () => {
    expect(diffResults(createView([{ label: 'Levy', value: 'K2.00' }]), createView([]))).toEqual([
      { label: 'Levy', before: 'K2.00', after: null },
    ]);
  });

  it('lists a headline that repeats a line once', () => {
    const [saved, current] = ['K1.00', 'K2.00'].map((value) =>
      createView([{ label: 'Tax', value }], { headline: { label: 'Tax', value } }),
    );
    expect(diffResults(saved!, current!)).toHaveLength(1);
  });

  it('lists an input whose default has moved', () => {
    const [saved, current] = ['8.5%', '9%'].map((value) =>
      createView([], { inputs: [{ label: 'Yield', value }] }),
    );
    expect(diffResults(saved!, current!)).toMatchObject([
      { label: 'Yield', before: '8.5%', after: '9%' },
    ]);
  });
});
