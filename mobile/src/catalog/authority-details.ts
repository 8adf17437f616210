import type { RatePack, RateTable, Source } from '../api/types.gen';
import { TOOLS } from '../calculators/registry';
import { translate } from '../i18n';
import { RateReader } from '../rate-pack/rate-reader';
import { findRevision } from '../rate-pack/revisions';
import { INDICATOR_IDS } from '../rate-pack/table-catalog';
import { AUTHORITIES, type Authority } from './authorities';
import { EXCHANGE_RATES_ID } from './catalog';

export interface AuthorityFigure {
  /** A table id or an indicator id. */
  id: string;
  title: string;
  /** `YYYY-MM-DD` or `YYYY-MM`. */
  asOf: string;
  /** Indicators have no status. */
  verificationStatus?: RateTable['verificationStatus'];
}

export interface AuthorityDetails {
  documents: Source[];
  /** The figures in force that cite the authority, newest first. */
  figures: AuthorityFigure[];
  toolIds: string[];
}

export function getAuthorityDetails(
  authority: Authority,
  pack: RatePack,
  today: string,
): AuthorityDetails {
  const documents = pack.sources.filter((source) => source.authority === authority.name);
  const sourceIds = new Set(documents.map((source) => source.id));
  const figures = [
    ...listTableFigures(pack, today, sourceIds),
    ...listIndicatorFigures(pack, today, sourceIds),
  ].sort((first, second) => Number(first.asOf < second.asOf) - Number(first.asOf > second.asOf));
  const figureIds = new Set(figures.map((figure) => figure.id));
  const toolIds = TOOLS.filter(({ rateTableIds, indicatorIds = [] }) =>
    [...rateTableIds, ...indicatorIds].some((id) => figureIds.has(id)),
  ).map((tool) => tool.id);
  return {
    documents,
    figures,
    toolIds: figureIds.has('exchange-rates') ? [EXCHANGE_RATES_ID, ...toolIds] : toolIds,
  };
}

/** Returns the sources of a downloaded pack whose authority this release does not list. */
export function listOtherSources(pack: RatePack): Source[] {
  return pack.sources.filter((source) =>
    AUTHORITIES.every(({ name }) => name !== source.authority),
  );
}

function listTableFigures(
  pack: RatePack,
  today: string,
  sourceIds: Set<string>,
): AuthorityFigure[] {
  return Object.values(pack.tables).flatMap((table) => {
    const revision = findRevision(table, today);
    if (!revision?.sourceIds.some((sourceId) => sourceIds.has(sourceId))) {
      return [];
    }
    const { asOf, verificationStatus = table.verificationStatus } = revision;
    return [{ id: table.id, title: table.title, asOf, verificationStatus }];
  });
}

function listIndicatorFigures(
  pack: RatePack,
  today: string,
  sourceIds: Set<string>,
): AuthorityFigure[] {
  const rates = new RateReader(pack, today);
  return INDICATOR_IDS.flatMap((id) => {
    const { source, period } = rates.getLatestIndicatorPoint(id);
    const title = translate(`about.changes.indicators.${id}`);
    return sourceIds.has(source) ? [{ id, title, asOf: period }] : [];
  });
}
