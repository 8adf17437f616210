import { presentNote } from '../../calculators/engine/present-result';
import type { NoteView, SourceView } from '../../calculators/engine/result-view';
import { listUsedSources } from '../../calculators/engine/sources';
import { createUsageNotes } from '../../calculators/engine/usage-notes';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { IndicatorId, TableId } from '../../rate-pack/table-catalog';

/** Where figures come from, and any warning that applies to them. */
export interface Provenance {
  sources: SourceView[];
  notes: NoteView[];
}

export function getProvenance(
  rates: RateReader,
  tableIds: readonly TableId[],
  indicatorIds: readonly IndicatorId[] = [],
): Provenance {
  const reader = rates.withoutRecording();
  tableIds.forEach((tableId) => reader.getRevision(tableId));
  indicatorIds.forEach((indicatorId) => reader.getLatestIndicatorPoint(indicatorId));
  return {
    sources: listUsedSources(reader),
    notes: createUsageNotes(reader.usage).map(presentNote),
  };
}
