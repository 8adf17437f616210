import type { ReactElement } from 'react';

import type { RawInputs } from '../calculators/engine/fields';
import type { CatalogEntry } from '../catalog/catalog';
import { ListRow } from '../design-system';
import { useOpenTool } from '../hooks/use-open-tool';

interface ToolRowProps {
  entry: CatalogEntry;
  /** Fills the tool's fields. */
  inputs?: RawInputs;
}

/** A tool's icon, title and description, for use inside a `ListCard`. */
export function ToolRow({ entry, inputs }: ToolRowProps): ReactElement {
  const openTool = useOpenTool();
  return (
    <ListRow
      icon={entry.icon}
      accent={entry.accent}
      title={entry.title}
      subtitle={entry.description}
      trailing={null}
      aria-label={entry.title}
      accessibilityHint={entry.description}
      onPress={() => openTool(entry.id, inputs)}
    />
  );
}
