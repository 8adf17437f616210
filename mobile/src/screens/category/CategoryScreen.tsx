import type { ReactElement } from 'react';

import { findCatalogEntries, listCatalogEntries } from '../../catalog/catalog';
import { RELATED_TOOL_IDS } from '../../catalog/categories';
import { GuideSection } from '../../components/GuideSection';
import { NextDueDateCard } from '../../components/NextDueDateCard';
import { ToolRow } from '../../components/ToolRow';
import { ToolSection } from '../../components/ToolSection';
import { ListCard, StackScreen, Text } from '../../design-system';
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
      <ToolSection
        title={translate('home.relatedTools')}
        entries={findCatalogEntries(RELATED_TOOL_IDS[categoryId] ?? [])}
      />
      <GuideSection guideIds={guideIds} />
    </StackScreen>
  );
}
