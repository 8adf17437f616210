import fc from 'fast-check';

import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { MAX_BODY_LENGTH, MAX_PARAGRAPH_LENGTH, parseGuide } from './parse-guide';

function parseBody(body, pack = BUNDLED_PACK) {
  return parseGuide(body, { pack, today: '2027-01-11' });
}

function parseSpans(body, pack) {
  return parseBody(body, pack).blocks.flatMap((block) => block.spans);
}

function parseText(body, pack) {
  return parseSpans(body, pack)
    .map(({ text }) => text)
    .join('')
    .replace(/\u00A0/g, ' ');
}

describe('placeholders', () => {
  test.each([
    ['{{figure vat}}', '16.5%'],
    ['{{figure napsa-ceiling}}', 'K37,236'],
    ['{{figure fuel-prices diesel}}', 'K35.38'],
    ['{{figure employment-code overtime-multiplier}}', '1.5'],
    ['{{figure bond-maturities 7}}', '30 Mar 2033'],
    ['{{figure paye row=5}}', '39.5%'],
    ['{{limit paye row=1}}', 'K5,100'],
    ['{{limit electricity-residential row=1 unit=kWh}}', '100 kWh'],
    ['{{date napsa-ceiling}}', '1 Jan 2026'],
    ['{{due paye}} {{due annual-return}}', '10th 21st'],
    ['{{indicator inflation}} in {{period inflation}}', '6.4% in November 2026'],
    ['{{result takeHomePay paye grossPay=40000}}', 'K25,237.20'],
    ['{{result takeHomePay paye grossPay=40000 includeContributions=false}}', 'K27,499.00'],
  ])('%s gives %s', (body, expected) => {
    expect(parseText(body)).toBe(expected);
  });

  test.each([
    '{{}}',
    '{{unknown vat}}',
    '{{figure}}',
    '{{figure no-such-table}}',
    '{{figure constructor}}',
    '{{figure fuel-prices coal}}',
    '{{figure paye}}',
    '{{figure paye row=0}}',
    '{{limit vat}}',
    '{{indicator unknown}}',
    '{{result vat no-such-tool}}',
    '{{result constructor vat amount=1}}',
    '{{result vat vat amount=-5}}',
    '{{result vat vat amount=5 misspelled=1}}',
  ])('%s gives a fallback and keeps the text around it', (placeholder) => {
    expect(parseText(`Before ${placeholder} after`)).toBe('Before (not available) after');
  });

  test('a figure does not wrap between its parts', () => {
    expect(parseSpans('{{date vat}}')).toEqual([{ text: '1\u00A0Jan\u00A02027' }]);
  });

  test('a table lists the ranges of a scale', () => {
    expect(parseBody('{{table rental-income-tax}}').blocks[0].rows).toEqual([
      { label: 'Up to K30,000', value: '0%' },
      { label: 'Over K30,000, up to K800,000', value: '4%' },
      { label: 'Over K800,000', value: '16%' },
    ]);
  });

  test.each(['{{table no-such-table}}', '{{example vat}}'])('%s gives a notice', (body) => {
    expect(parseText(body)).toMatch(/^This part of the guide is not available/);
  });

  test('section= limits an example to one section of the working', () => {
    const [{ view, inputs }] = parseBody('{{example paye grossPay=12000 section=2}}').blocks;
    expect(view.sections.map(({ title }) => title)).toEqual(['From gross to take-home']);
    expect(inputs).toEqual({ grossPay: '12000' });
  });

  test('calculations past the limit give the fallback', () => {
    const amounts = Array.from({ length: 21 }, (_, index) => index + 1);
    const body = amounts.map((amount) => `{{result vat vat amount=${amount}}}`).join(' ');
    expect(parseBody(body).unresolved).toEqual(['result vat vat amount=21']);
  });

  test('the sources are those of the quoted figures and calculations', () => {
    const { sources } = parseBody('{{figure fuel-prices petrol}} {{result vat vat amount=1}}');
    expect(sources.map(({ authority }) => authority)).toEqual([
      'Energy Regulation Board',
      'Zambia Revenue Authority',
    ]);
  });

  test('an expired figure gets a note', () => {
    expect(parseBody('{{figure napsa-ceiling}}').notes).toMatchObject([{ tone: 'stale' }]);
  });
});

describe('links', () => {
  test.each([
    ['https://www.zra.org.zm/', { kind: 'web', url: 'https://www.zra.org.zm/' }],
    ['tool:vat', { kind: 'tool', toolId: 'vat' }],
    ['guide:leaving-a-job', { kind: 'guide', guideId: 'leaving-a-job' }],
    ['screen:tax-calendar', { kind: 'tax-calendar' }],
  ])('%s is a link', (target, link) => {
    expect(parseSpans(`[text](${target})`)).toEqual([{ text: 'text', link }]);
  });

  test.each([
    'http://www.zra.org.zm/',
    'javascript:alert(1)',
    'tel:123',
    'file:///notes.txt',
    '//example.com',
    'https://',
    'tool:unknown',
    'guide:unknown',
  ])('%s is plain text', (target) => {
    expect(parseSpans(`[text](${target})`)).toEqual([{ text: 'text' }]);
  });
});

describe('Markdown', () => {
  test('an image leaves only its description', () => {
    expect(parseSpans('![A chart](https://example.com/chart.png)')).toEqual([{ text: 'A chart' }]);
  });

  test('HTML is dropped', () => {
    expect(parseText('<script>alert(1)</script>\n\nPay <img src="a.png">now')).toBe('Pay now');
  });

  test('a wrapped line continues its paragraph, with Windows line ends too', () => {
    expect(parseText('First\r\nsecond')).toBe('First second');
  });

  test('an ordered list keeps its first number', () => {
    expect(parseBody('3. One\n4. Two').blocks).toEqual([
      { kind: 'list', firstNumber: 3, items: [[{ text: 'One' }], [{ text: 'Two' }]] },
    ]);
  });

  test("a table's cells are filled", () => {
    expect(parseBody('| Tax | Rate |\n|---|---|\n| VAT | {{figure vat}} |').blocks).toEqual([
      { kind: 'table', header: ['Tax', 'Rate'], rows: [['VAT', '16.5%']] },
    ]);
  });

  test('a body over the length limit is refused', () => {
    expect(parseBody('a\n\n'.repeat(MAX_BODY_LENGTH / 2))).toBeUndefined();
  });

  test('a paragraph over the length limit is refused', () => {
    expect(parseBody('a'.repeat(MAX_PARAGRAPH_LENGTH + 1))).toBeUndefined();
  });

  test('the deepest nesting that fits a paragraph does not throw', () => {
    expect(() => parseBody(`${'>'.repeat(MAX_PARAGRAPH_LENGTH - 1)}a`)).not.toThrow();
  });

  test('any mix of syntax gives a document', () => {
    const fragment = fc.constantFrom(
      ...['{{', '}}', 'figure ', 'table ', 'example ', 'result ', 'vat ', 'paye', '=', 'amount=1'],
      ...[
        '\n',
        '\n\n',
        '- ',
        '1. ',
        '> ',
        '# ',
        '**',
        '`',
        '|',
        '|-|',
        '[',
        '](',
        ')',
        '<',
        '[x] ',
      ],
    );
    fc.assert(
      fc.property(fc.array(fragment, { maxLength: 40, size: 'max' }), (fragments) => {
        expect(parseBody(fragments.join('')).blocks).toBeInstanceOf(Array);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
