import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCatalogEntry } from '../../catalog/catalog';
import { Disclaimer } from '../../components/result/Disclaimer';
import { InputsCard } from '../../components/result/InputsCard';
import { ResultCard } from '../../components/result/ResultCard';
import { ResultDetails } from '../../components/result/ResultDetails';
import { createShareText } from '../../components/result/share-text';
import { SourceList } from '../../components/result/SourceList';
import { useShareText } from '../../components/result/use-share-text';
import { IconButton, Notice, SPACING, StackScreen, Text } from '../../design-system';
import { formatDate } from '../../formatting/dates';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import type { SavedResult } from '../../store/saved-result';
import { OlderRatesPill } from './OlderRatesPill';
import { RecalculateBar } from './RecalculateBar';
import { useDeleteSavedResult } from './use-delete-saved-result';

/** Shows a saved result as it was stored. Nothing here is recomputed. */
export function Snapshot({ savedResult }: { savedResult: SavedResult }): ReactElement {
  const { id, toolId, label, outputs: view, savedOn, ratePackVersion, ratePackDate } = savedResult;
  const navigation = useNavigation();
  const shareText = useShareText();
  const deleteResult = useDeleteSavedResult();
  const [isDeleting, setIsDeleting] = useState(false);
  const hasOlderRates = useAppSelector(selectActivePack).version !== ratePackVersion;
  const entry = findCatalogEntry(toolId);
  const title = entry?.title ?? translate('saved.snapshot.title');

  async function deleteAndLeave(): Promise<void> {
    setIsDeleting(true);
    if (!(await deleteResult(id))) {
      setIsDeleting(false);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const headerActions = (
    <>
      <IconButton
        icon="share-social-outline"
        label={translate('calculator.share.action')}
        onPress={() => shareText(createShareText({ title, label, view, packDate: ratePackDate }))}
      />
      <IconButton
        icon="trash-outline"
        label={translate('saved.deleteResult')}
        disabled={isDeleting}
        onPress={() => void deleteAndLeave()}
      />
    </>
  );

  return (
    <StackScreen
      title={translate('saved.snapshot.title')}
      headerAction={headerActions}
      footer={entry && <RecalculateBar savedResult={savedResult} />}
    >
      <View style={styles.heading}>
        <Text role="heading" variant="figure">
          {label ?? entry?.title ?? view.headline.label}
        </Text>
        {label !== null && entry && <Text color="textSecondary">{entry.title}</Text>}
        <Text variant="caption" color="textSecondary">
          {translate('saved.snapshot.dates', {
            date: formatDate(savedOn),
            packDate: formatDate(ratePackDate),
          })}
        </Text>
      </View>
      {hasOlderRates && <OlderRatesPill />}
      {!entry && <Notice message={translate('saved.snapshot.unknownTool')} />}
      <ResultCard view={view} />
      <InputsCard view={view} />
      <ResultDetails view={view} />
      <SourceList sources={view.sources} />
      <Disclaimer />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
