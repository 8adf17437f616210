import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findCatalogEntry } from '../../catalog/catalog';
import { ListRow, SPACING } from '../../design-system';
import { formatDayAndMonth } from '../../formatting/dates';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import type { SavedResultSummary } from '../../store/saved-result';
import { OlderRatesPill } from './OlderRatesPill';
import { SwipeToDelete } from './SwipeToDelete';
import { useDeleteSavedResult } from './use-delete-saved-result';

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
  const topic = label !== null && entry ? entry.shortTitle : outputs.headline.label;
  const date = formatDayAndMonth(savedOn);
  const ratesNote = hasOlderRates && translate('saved.olderRates');
  return (
    <SwipeToDelete itemId={id} onDelete={() => deleteResult(id)}>
      <ListRow
        icon={entry?.icon ?? 'calculator'}
        accent={entry?.accent}
        title={title}
        subtitle={`${topic} · ${date}`}
        value={outputs.headline.value}
        trailing={null}
        aria-label={[title, topic, date, outputs.headline.value, ratesNote]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[{ name: 'delete', label: translate('saved.delete') }]}
        onAccessibilityAction={() => void deleteResult(id)}
        onPress={() => navigation.navigate('SavedResult', { savedResultId: id })}
        style={styles.row}
      >
        {hasOlderRates && <OlderRatesPill />}
      </ListRow>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACING.lg } });
