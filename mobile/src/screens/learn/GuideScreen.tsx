import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { listCatalogEntries } from '../../catalog/catalog';
import { getGuideAppearance } from '../../catalog/categories';
import { Disclaimer } from '../../components/result/Disclaimer';
import { ResultNote } from '../../components/result/ResultNote';
import { SourceList } from '../../components/result/SourceList';
import { ToolSection } from '../../components/ToolSection';
import { EmptyState, IconTile, Pill, SPACING, StackScreen, Text } from '../../design-system';
import { formatDate } from '../../formatting/dates';
import type { GuideEntry } from '../../guides/guide';
import { estimateReadingMinutes, findGuide } from '../../guides/guide-library';
import { parseGuide } from '../../guides/parse-guide';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import { selectToday } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { GuideBlockView } from './GuideBlockView';

function GuideHeading({ guide }: { guide: GuideEntry }): ReactElement {
  const minutes = estimateReadingMinutes(guide);
  return (
    <View style={styles.heading}>
      <IconTile {...getGuideAppearance(guide)} size="large" />
      <Text role="heading" variant="title">
        {guide.title}
      </Text>
      <View style={styles.pills}>
        <Pill icon="time-outline" label={translate('learn.readingTime', { count: minutes })} />
        {guide.updatedAt !== undefined && (
          <Pill label={translate('learn.updated', { date: formatDate(guide.updatedAt) })} />
        )}
      </View>
    </View>
  );
}

export function GuideScreen({ route, navigation }: RootScreenProps<'Guide'>): ReactElement {
  const { guideId } = route.params;
  const pack = useAppSelector(selectActivePack);
  const today = useAppSelector(selectToday);
  const guide = useMemo(() => findGuide(pack, guideId), [pack, guideId]);
  const document = useMemo(
    () => guide && parseGuide(guide.bodyMarkdown, { pack, today }),
    [guide, pack, today],
  );

  if (!guide || !document) {
    return (
      <StackScreen title={translate('learn.guide')}>
        <EmptyState
          icon="book-outline"
          accent="violet"
          title={translate('learn.missingTitle')}
          message={translate('learn.missingMessage')}
          action={{
            label: translate('learn.seeAll'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Learn' }),
          }}
        />
      </StackScreen>
    );
  }

  const tools = listCatalogEntries().filter((entry) => entry.guideId === guideId);
  return (
    <StackScreen title={translate('learn.guide')}>
      <View style={styles.article}>
        <GuideHeading guide={guide} />
        {document.blocks.map((block, index) => (
          <GuideBlockView key={index} block={block} />
        ))}
      </View>
      {document.notes.map((note, index) => (
        <ResultNote key={index} {...note} />
      ))}
      <ToolSection title={translate('learn.tools')} entries={tools} />
      {document.sources.length > 0 && <SourceList sources={document.sources} />}
      <Disclaimer />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  article: { gap: SPACING.lg, paddingBottom: SPACING.xs },
  heading: { gap: SPACING.md },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
