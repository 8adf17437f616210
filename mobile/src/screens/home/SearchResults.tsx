import { memo, type ReactElement, useEffect, useMemo } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { findCatalogEntry } from '../../catalog/catalog';
import { searchCatalog, type SearchMatch } from '../../catalog/search';
import { GuideRow } from '../../components/GuideRow';
import { TaxCalendarRow } from '../../components/TaxCalendarRow';
import { ToolRow } from '../../components/ToolRow';
import { EmptyState, ListCard, SectionHeader } from '../../design-system';
import { useValueAfterPaint } from '../../hooks/use-value-after-paint';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';

const MAX_TOOL_COUNT = 10;
const MAX_GUIDE_COUNT = 4;
/** The rows that fit above the keyboard paint with the keystroke. The rest follow that paint. */
const IMMEDIATE_ROW_COUNT = 5;
/** A screen reader hears the count once typing pauses, not on each keystroke. */
const ANNOUNCEMENT_DELAY_MS = 1000;

const isGuide = ({ kind }: SearchMatch): boolean => kind === 'guide';
const isTool = (match: SearchMatch): boolean => !isGuide(match);

/** Returns the matches to show, in display order. */
function limitMatches(matches: SearchMatch[]): SearchMatch[] {
  return [
    ...matches.filter(isTool).slice(0, MAX_TOOL_COUNT),
    ...matches.filter(isGuide).slice(0, MAX_GUIDE_COUNT),
  ];
}

const MatchRow = memo(function MatchRow({ kind, id }: SearchMatch) {
  if (kind === 'guide') return <GuideRow guideId={id} />;
  if (kind === 'tax-calendar') return <TaxCalendarRow />;
  const entry = findCatalogEntry(id);
  return entry && <ToolRow entry={entry} />;
});

function MatchList({
  title,
  matches,
}: {
  title: string;
  matches: SearchMatch[];
}): ReactElement | null {
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {matches.map((match, index) => (
          // An index key makes a keystroke update the rows in place, which is cheaper than mounting.
          <MatchRow key={index} {...match} />
        ))}
      </ListCard>
    </>
  );
}

interface SearchResultsProps {
  query: string;
  onClear: () => void;
}

export function SearchResults({ query, onClear }: SearchResultsProps): ReactElement {
  const pack = useAppSelector(selectActivePack);
  const matches = useMemo(() => limitMatches(searchCatalog(query, pack)), [query, pack]);
  const count = matches.length;
  const deferredMatches = useValueAfterPaint(matches, []);
  const rows = [
    ...matches.slice(0, IMMEDIATE_ROW_COUNT),
    ...deferredMatches.slice(IMMEDIATE_ROW_COUNT, count),
  ];

  useEffect(() => {
    const timer = setTimeout(
      () =>
        AccessibilityInfo.announceForAccessibility(translate('home.search.resultCount', { count })),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [query, count]);

  if (count === 0) {
    return (
      // The wrapper keeps the message at the top, where the keyboard does not cover it.
      <View>
        <EmptyState
          icon="search"
          title={translate('home.search.noMatchTitle', { query })}
          message={translate('home.search.noMatchMessage')}
          action={{ label: translate('home.search.browse'), onPress: onClear }}
        />
      </View>
    );
  }
  return (
    <>
      <MatchList title={translate('home.search.tools')} matches={rows.filter(isTool)} />
      <MatchList title={translate('home.search.guides')} matches={rows.filter(isGuide)} />
    </>
  );
}
