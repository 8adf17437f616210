import { evaluateTool, type SuccessfulEvaluation } from '../calculators/engine/evaluate-tool';
import { presentResult } from '../calculators/engine/present-result';
import { formatQuantity } from '../calculators/engine/quantity';
import type { Environment } from '../calculators/engine/tool';
import { findTool } from '../calculators/registry';
import { formatDate, formatMonth, isIsoDate } from '../formatting/dates';
import { formatPercent } from '../formatting/numbers';
import { translate } from '../i18n';
import { RateReader } from '../rate-pack/rate-reader';
import type { IndicatorId, TableId } from '../rate-pack/table-catalog';
import type { ExampleBlock, GuideBlock } from './document';
import { createRateTableBlock, formatFigure, formatLimit } from './rate-figures';

// The placeholder syntax is documented in docs/guides.md.

const PLACEHOLDER = /\{\{([^{}]*)\}\}/g;
const BLOCK_PLACEHOLDER = /^\{\{\s*((?:table|example)\s[^{}]*)\}\}$/;
/** Bounds the time that opening a guide can take. */
const MAX_CALCULATION_COUNT = 20;
/** A tool's later sections hold side figures, which would bury an example's point. */
const DEFAULT_SECTION_COUNT = 2;

const NO_BREAK_SPACE = '\u00A0';

type Options = Record<string, string>;

interface Placeholder {
  name: string;
  operands: string[];
  options: Options;
}

function parsePlaceholder(source: string): Placeholder {
  const [name = '', ...words] = source.trim().split(/\s+/);
  const options = words.filter((word) => word.includes('=')).map((word) => word.split('='));
  return {
    name,
    operands: words.filter((word) => !word.includes('=')),
    options: Object.fromEntries(options) as Options,
  };
}

function convertToInputs(options: Options): ExampleBlock['inputs'] {
  return Object.fromEntries(
    Object.entries(options).map(([key, value]) => [
      key,
      value === 'true' || value === 'false' ? value === 'true' : value,
    ]),
  );
}

function formatOrdinal(digits: string): string {
  const suffix = /1\d$/.test(digits) ? undefined : ['st', 'nd', 'rd'][Number(digits.slice(-1)) - 1];
  return `${digits}${suffix ?? 'th'}`;
}

/** Fills the placeholders of one guide. A bad one is recorded in `unresolved`; nothing throws. */
export class PlaceholderResolver {
  /** Its `usage` covers every figure and calculation that the guide has quoted. */
  readonly rates: RateReader;
  readonly unresolved: string[] = [];
  private readonly evaluations = new Map<string, SuccessfulEvaluation>();

  constructor(private readonly environment: Environment) {
    this.rates = new RateReader(environment.pack, environment.today);
  }

  fillText(text: string): string {
    return text.replace(
      PLACEHOLDER,
      (_match, source: string) =>
        this.tryResolve(source, (placeholder) => this.resolveText(placeholder))?.replace(
          / /g,
          NO_BREAK_SPACE,
        ) ?? translate('learn.unavailableFigure'),
    );
  }

  /** Returns undefined unless `paragraph` is exactly one `table` or `example` placeholder. */
  findBlock(paragraph: string): GuideBlock | undefined {
    const source = BLOCK_PLACEHOLDER.exec(paragraph.trim())?.[1];
    if (source === undefined) return undefined;
    return (
      this.tryResolve(source, ({ name, operands: [id = ''], options }) =>
        name === 'table'
          ? createRateTableBlock(this.rates, id, options)
          : this.createExampleBlock(id, options),
      ) ?? { kind: 'tip', spans: [{ text: translate('learn.unavailableBlock') }] }
    );
  }

  private tryResolve<Value>(
    source: string,
    resolve: (placeholder: Placeholder) => Value,
  ): Value | undefined {
    try {
      return resolve(parsePlaceholder(source));
    } catch {
      this.unresolved.push(source);
      return undefined;
    }
  }

  private resolveText({ name, operands: [first = '', second], options }: Placeholder): string {
    switch (name) {
      case 'figure':
        return formatFigure(this.rates, first, { key: second, ...options });
      case 'limit':
        return formatLimit(this.rates, first, options);
      case 'date':
        return formatDate(this.rates.getRevision(first as TableId).asOf);
      case 'due':
        return formatOrdinal(formatFigure(this.rates, 'due-days', { key: first }));
      case 'indicator':
        return formatPercent(this.rates.getLatestIndicatorPoint(first as IndicatorId).value);
      case 'period': {
        const { period } = this.rates.getLatestIndicatorPoint(first as IndicatorId);
        return isIsoDate(period) ? formatDate(period) : formatMonth(period);
      }
      case 'result':
        return this.formatOutput(first, second ?? '', options);
      default:
        throw new Error(`Unknown placeholder "${name}"`);
    }
  }

  private formatOutput(outputKey: string, toolId: string, options: Options): string {
    const quantity = this.evaluate(toolId, options).result.outputs[outputKey];
    if (!quantity) {
      throw new Error(`Tool "${toolId}" has no output "${outputKey}"`);
    }
    return formatQuantity(quantity);
  }

  private createExampleBlock(toolId: string, { section, ...options }: Options): ExampleBlock {
    const view = presentResult(this.evaluate(toolId, options));
    const sections = view.sections.filter((_section, index) =>
      section === undefined ? index < DEFAULT_SECTION_COUNT : index + 1 === Number(section),
    );
    return {
      kind: 'example',
      toolId,
      inputs: convertToInputs(options),
      view: { ...view, sections },
    };
  }

  private evaluate(toolId: string, options: Options): SuccessfulEvaluation {
    const cacheKey = JSON.stringify([toolId, options]);
    const cached = this.evaluations.get(cacheKey);
    if (cached) return cached;
    if (this.evaluations.size >= MAX_CALCULATION_COUNT) {
      throw new Error(`A guide may run at most ${MAX_CALCULATION_COUNT} calculations`);
    }

    const tool = findTool(toolId);
    const isField = (key: string): boolean =>
      !!tool?.inputSchema.some((field) => field.key === key);
    if (!tool || !Object.keys(options).every(isField)) {
      throw new Error(`Unknown tool or input key in ${cacheKey}`);
    }
    const evaluation = evaluateTool(tool, convertToInputs(options), this.environment);
    if (!evaluation.result) {
      throw new Error(`Inputs ${cacheKey} have no result`);
    }

    const { tables, indicators } = evaluation.rates.usage;
    tables.forEach((usage, revision) => this.rates.usage.tables.set(revision, usage));
    indicators.forEach((point, id) => this.rates.usage.indicators.set(id, point));
    this.evaluations.set(cacheKey, evaluation);
    return evaluation;
  }
}
