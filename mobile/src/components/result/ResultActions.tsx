import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type RefObject, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { RawInputs } from '../../calculators/engine/fields';
import type { ResultView } from '../../calculators/engine/result-view';
import { BottomBar, Button, showToast, useIsNarrowLayout } from '../../design-system';
import { useLatestRef } from '../../hooks/use-latest-ref';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';
import type { WriteOutcome } from '../../services/versioned-storage';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';
import { saveResult } from '../../store/saved-results-thunks';
import { SaveSheet } from './SaveSheet';
import { createShareText } from './share-text';
import { useShareText } from './use-share-text';

interface CurrentResult {
  inputs: RawInputs;
  view: ResultView;
}

interface ResultActionsProps {
  toolId: string;
  title: string;
  /** Null disables both buttons. */
  result: CurrentResult | null;
  /** Hides the buttons. Unmounting the component instead would close its sheet. */
  isHidden?: boolean;
}

interface ActionBarProps extends Omit<ResultActionsProps, 'result'> {
  resultRef: RefObject<CurrentResult | null>;
  hasResult: boolean;
}

const ActionBar = memo(function ActionBar({
  toolId,
  title,
  isHidden,
  resultRef,
  hasResult,
}: ActionBarProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const shareText = useShareText();
  const isNarrow = useIsNarrowLayout();
  const packDate = useAppSelector((state) => selectActivePack(state).effectiveDate);
  const [resultToSave, setResultToSave] = useState<CurrentResult | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function shareResult(): void {
    const view = resultRef.current?.view;
    if (view) shareText(createShareText({ title, view, packDate }));
  }

  function openSheet(): void {
    Keyboard.dismiss();
    setResultToSave(resultRef.current && { ...resultRef.current });
    setIsSheetVisible(true);
  }

  function openSavedTab(): void {
    navigation.navigate('Tabs', { screen: 'Saved' }, { pop: true });
  }

  async function saveWithLabel(result: CurrentResult, label: string): Promise<WriteOutcome> {
    const outcome = await dispatch(saveResult({ toolId, label, ...result }));
    // A failure reopens a sheet that was closed during the write.
    setIsSheetVisible(outcome !== 'saved');
    if (outcome === 'saved') {
      haptics.playSuccess();
      showToast({
        message: translate('calculator.save.saved'),
        tone: 'success',
        action: { label: translate('calculator.save.view'), onPress: openSavedTab },
      });
    }
    return outcome;
  }

  return (
    <>
      {!isHidden && (
        <BottomBar>
          <Button
            variant="secondary"
            icon={isNarrow ? undefined : 'share-social-outline'}
            label={translate('calculator.share.action')}
            disabled={!hasResult}
            onPress={shareResult}
            style={styles.button}
          />
          <Button
            variant={hasResult ? 'primary' : 'secondary'}
            icon={isNarrow ? undefined : 'bookmark-outline'}
            label={translate('calculator.save.action')}
            disabled={!hasResult}
            onPress={openSheet}
            style={styles.button}
          />
        </BottomBar>
      )}
      {resultToSave && (
        <SaveSheet
          isVisible={isSheetVisible}
          headline={resultToSave.view.headline}
          onSave={(label) => saveWithLabel(resultToSave, label)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
});

/** The Share and Save footer. Its buttons do not render again when `result` changes. */
export function ResultActions({ result, ...barProps }: ResultActionsProps): ReactElement {
  const resultRef = useLatestRef(result);
  return <ActionBar {...barProps} resultRef={resultRef} hasResult={result !== null} />;
}

const styles = StyleSheet.create({ button: { flex: 1 } });
