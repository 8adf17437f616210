import type { ReactElement } from 'react';

import { listCatalogEntries } from '../../catalog/catalog';
import { GuideRow } from '../../components/GuideRow';
import { NextDueDateCard } from '../../components/NextDueDateCard';
import { ToolRow } from '../../components/ToolRow';
import { ListCard, SectionHeader, StackScreen, Text } from '../../design-system';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';

export function CategoryScreen({ route }: RootScreenProps<'Category'>): ReactElement {
  const { categoryId } = route.params;
  const entries = listCatalogEntries().filter((entry) => entry.categoryId === categoryId);
  const guideIds = [...new Set(entries.map(({ guideId }) => guideId))];
  return (
    <StackScreen title={translate(`home.categories.${categoryId}.title`)}>
      <Text color="textSecondary">{translate(`home.categories.${categoryId}.description`)}</Text>
      {categoryId === 'tax' && <NextDueDateCard />}
      <ListCard>
        {entries.map((entry) => (
          <ToolRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
      <SectionHeader title={translate('home.relatedGuides')} />
      <ListCard>
        {guideIds.map((guideId) => (
          <GuideRow key={guideId} guideId={guideId} />
        ))}
      </ListCard>
    </StackScreen>
  );
}
