import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomBar, Button, useIsNarrowLayout } from '../../design-system';
import { useOpenTool } from '../../hooks/use-open-tool';
import { translate } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import type { SavedResult } from '../../store/saved-result';
import { recalculateResult, type Recalculation } from './recalculation';
import { RecalculationSheet } from './RecalculationSheet';

export function RecalculateBar({ savedResult }: { savedResult: SavedResult }): ReactElement {
  const dispatch = useAppDispatch();
  const openTool = useOpenTool();
  const isNarrow = useIsNarrowLayout();
  const [recalculation, setRecalculation] = useState<Recalculation | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function showRecalculation(): void {
    setRecalculation(dispatch(recalculateResult(savedResult)));
    setIsSheetVisible(true);
  }

  function openCalculator(): void {
    setIsSheetVisible(false);
    openTool(savedResult.toolId, savedResult.inputs);
  }

  return (
    <>
      <BottomBar>
        <Button
          icon={isNarrow ? undefined : 'refresh'}
          label={translate('saved.recalculation.action')}
          onPress={showRecalculation}
          style={styles.button}
        />
      </BottomBar>
      {recalculation && (
        <RecalculationSheet
          isVisible={isSheetVisible}
          savedView={savedResult.outputs}
          recalculation={recalculation}
          onOpenCalculator={openCalculator}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
