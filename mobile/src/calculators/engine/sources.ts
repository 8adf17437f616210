import { RateReader } from '../../rate-pack/rate-reader';
import { findRevision } from '../../rate-pack/revisions';
import type { Evaluation } from './evaluate-tool';
import type { SourceView } from './result-view';
import type { Environment, Tool } from './tool';

/** Returns the sources of everything that `rates` has read, in the order of first use. */
export function listUsedSources({ pack, usage }: RateReader): SourceView[] {
  const newestDates = new Map<string, string>();
  function recordDate(sourceId: string, asOf: string): void {
    if (asOf > (newestDates.get(sourceId) ?? '')) {
      newestDates.set(sourceId, asOf);
    }
  }
  for (const { asOf, sourceIds } of usage.tables.keys()) {
    sourceIds.forEach((sourceId) => recordDate(sourceId, asOf));
  }
  usage.indicators.forEach(({ source, period }) => recordDate(source, period));
  return [...newestDates].flatMap(([sourceId, asOf]) => {
    const source = pack.sources.find(({ id }) => id === sourceId);
    return source
      ? [{ authority: source.authority, title: source.title, url: source.url, asOf }]
      : [];
  });
}

/** Returns every source that `tool` can rely on. */
export function listToolSources(tool: Tool, { pack, today }: Environment): SourceView[] {
  const rates = new RateReader(pack, today);
  for (const tableId of tool.rateTableIds) {
    if (findRevision(rates.getTable(tableId), today)) {
      rates.getRevision(tableId);
    }
  }
  tool.indicatorIds?.forEach((indicatorId) => rates.getLatestIndicatorPoint(indicatorId));
  return listUsedSources(rates);
}

/** Returns the sources that a result used or, while there is no result, all of the tool's. */
export function listEvaluationSources({ tool, rates, result }: Evaluation): SourceView[] {
  return result
    ? listUsedSources(rates)
    : listToolSources(tool, { pack: rates.pack, today: rates.date });
}
