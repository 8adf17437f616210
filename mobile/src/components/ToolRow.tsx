import type { ReactElement } from 'react';

import type { CatalogEntry } from '../catalog/catalog';
import { ListRow } from '../design-system';
import { useOpenTool } from '../hooks/use-open-tool';

/** A tool's icon, title and description, for use inside a `ListCard`. */
export function ToolRow({ entry }: { entry: CatalogEntry }): ReactElement {
  const openTool = useOpenTool();
  return (
    <ListRow
      icon={entry.icon}
      accent={entry.accent}
      title={entry.title}
      subtitle={entry.description}
      aria-label={entry.title}
      accessibilityHint={entry.description}
      onPress={() => openTool(entry.id)}
    />
  );
}
