import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findCatalogEntry } from '../../catalog/catalog';
import { Amount, ListRow, SPACING, useScaledContentWidth } from '../../design-system';
import { formatDayAndMonth } from '../../formatting/dates';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import type { SavedResultSummary } from '../../store/saved-result';
import { OlderRatesPill } from './OlderRatesPill';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteSavedResult } from './use-delete-saved-result';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: translate('saved.delete') }];
const NO_BREAK_SPACE = '\u00A0';
/** With more characters than this, the amount would squeeze the title into a narrow column. */
const MAXIMUM_SIDE_BY_SIDE_LENGTH = 40;
const MINIMUM_SIDE_BY_SIDE_WIDTH = 320;

export const SavedResultRow = memo(function SavedResultRow({
  summary,
}: {
  summary: SavedResultSummary;
}): ReactElement {
  const navigation = useNavigation();
  const deleteResult = useDeleteSavedResult();
  const { id, toolId, label, savedOn, outputs } = summary;
  const hasOlderRates = useAppSelector(selectActivePack).version !== summary.ratePackVersion;
  const entry = findCatalogEntry(toolId);
  const title = label ?? entry?.shortTitle ?? translate('saved.snapshot.title');
  const date = formatDayAndMonth(savedOn).replace(' ', NO_BREAK_SPACE);
  const subtitle =
    label !== null && entry
      ? `${entry.shortTitle} · ${date}`
      : translate('saved.savedOn', { date });
  const { value } = outputs.headline;
  const isValueBelow =
    useScaledContentWidth() < MINIMUM_SIDE_BY_SIDE_WIDTH ||
    title.length + value.length > MAXIMUM_SIDE_BY_SIDE_LENGTH;
  const ratesNote = hasOlderRates && translate('saved.olderRates');
  return (
    <SwipeToDelete itemId={id} onDelete={deleteResult}>
      <ListRow
        icon={entry?.icon ?? 'calculator'}
        accent={entry?.accent}
        title={title}
        subtitle={subtitle}
        value={isValueBelow ? undefined : value}
        trailing={null}
        aria-label={[title, subtitle, value, ratesNote].filter(Boolean).join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => void deleteResult(id)}
        onPress={() => navigation.navigate('SavedResult', { savedResultId: id })}
        style={styles.row}
      >
        {isValueBelow && <Amount>{value}</Amount>}
        {hasOlderRates && <OlderRatesPill />}
      </ListRow>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg } });
