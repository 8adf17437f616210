import type { ReactElement } from 'react';

import type { CatalogEntry } from '../catalog/catalog';
import { ListCard, SectionHeader } from '../design-system';
import { ToolRow } from './ToolRow';

interface ToolSectionProps {
  title: string;
  entries: readonly CatalogEntry[];
}

/** A heading and a card of tools. Renders nothing without entries. */
export function ToolSection({ title, entries }: ToolSectionProps): ReactElement | null {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {entries.map((entry) => (
          <ToolRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </>
  );
}
