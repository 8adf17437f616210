import { memo, type ReactElement, type RefObject } from 'react';
import { Keyboard } from 'react-native';

import type { RawInputs } from '../../calculators/engine/fields';
import { formatMessage } from '../../calculators/engine/message';
import type { NextTool } from '../../calculators/engine/result';
import { findCatalogEntry } from '../../catalog/catalog';
import { ListCard, ListRow } from '../../design-system';
import { useLatestRef } from '../../hooks/use-latest-ref';
import { useOpenTool } from '../../hooks/use-open-tool';

interface NextToolRowProps {
  toolId: string;
  label: string;
  inputsRef: RefObject<RawInputs>;
}

const NextToolRow = memo(function NextToolRow({ toolId, label, inputsRef }: NextToolRowProps) {
  const openTool = useOpenTool();
  const entry = findCatalogEntry(toolId);
  return (
    entry && (
      <ListCard>
        <ListRow
          icon={entry.icon}
          accent={entry.accent}
          title={label}
          subtitle={entry.title}
          onPress={() => {
            Keyboard.dismiss();
            openTool(toolId, inputsRef.current);
          }}
        />
      </ListCard>
    )
  );
});

/** Opens the next tool with this result's figures filled in. */
export function NextToolLink({ toolId, label, inputs }: NextTool): ReactElement {
  const inputsRef = useLatestRef(inputs);
  return <NextToolRow toolId={toolId} label={formatMessage(label)} inputsRef={inputsRef} />;
}
