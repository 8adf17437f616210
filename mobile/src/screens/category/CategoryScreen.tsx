import type { ReactElement } from 'react';

import { listCatalogEntries } from '../../catalog/catalog';
import { ToolRow } from '../../components/ToolRow';
import { ListCard, StackScreen, Text } from '../../design-system';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';

export function CategoryScreen({ route }: RootScreenProps<'Category'>): ReactElement {
  const { categoryId } = route.params;
  const entries = listCatalogEntries().filter((entry) => entry.categoryId === categoryId);
  return (
    <StackScreen title={translate(`home.categories.${categoryId}.title`)}>
      <Text color="textSecondary">{translate(`home.categories.${categoryId}.description`)}</Text>
      <ListCard>
        {entries.map((entry) => (
          <ToolRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </StackScreen>
  );
}
