import { type ReactElement, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  type TextInput,
  useWindowDimensions,
  View,
} from 'react-native';

import {
  BottomSheet,
  Button,
  HeadlineAmount,
  Notice,
  Text,
  TextField,
  useFontScale,
} from '../../design-system';
import { translate } from '../../i18n';
import type { WriteOutcome } from '../../services/versioned-storage';
import { getHeadlineTone, type Headline } from './headline-tone';

const MAXIMUM_LABEL_LENGTH = 60;
const COUNTDOWN_LENGTH = 15;
/** In a shorter window, the headline would push the button under the keyboard. */
const MINIMUM_HEIGHT_FOR_HEADLINE = 680;

interface SaveSheetProps {
  isVisible: boolean;
  headline: Headline;
  onSave: (label: string) => Promise<WriteOutcome>;
  onClose: () => void;
}

function describeLengthLimit(label: string): string {
  const count = Math.max(MAXIMUM_LABEL_LENGTH - label.length, 0);
  return count <= COUNTDOWN_LENGTH
    ? translate('calculator.save.remaining', { count })
    : translate('calculator.save.limit', { limit: MAXIMUM_LABEL_LENGTH });
}

/** Asks for an optional label, which it keeps until a save succeeds. */
export function SaveSheet({ isVisible, headline, onSave, onClose }: SaveSheetProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [label, setLabel] = useState('');
  const [status, setStatus] = useState<WriteOutcome | 'idle' | 'saving'>('idle');
  // State is stale for a second press in the same frame.
  const isSavingRef = useRef(false);
  const hasFailed = status === 'failed' || status === 'storage-full';
  const hasRoomForHeadline =
    useWindowDimensions().height / useFontScale() >= MINIMUM_HEIGHT_FOR_HEADLINE;

  async function saveOnce(): Promise<void> {
    // The sheet still receives presses while it fades out.
    if (isSavingRef.current || !isVisible) return;
    isSavingRef.current = true;
    setStatus('saving');
    const outcome = await onSave(label);
    isSavingRef.current = false;
    setStatus(outcome);
    if (outcome === 'saved') {
      setLabel('');
    } else {
      // The notice needs the keyboard's space on a small phone.
      Keyboard.dismiss();
      AccessibilityInfo.announceForAccessibility(translate(`calculator.save.failures.${outcome}`));
    }
  }

  function closeSheet(): void {
    setStatus('idle');
    onClose();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('calculator.save.title')}
      onShow={() => inputRef.current?.focus()}
      onClose={closeSheet}
    >
      {hasFailed && (
        <Notice tone="error" message={translate(`calculator.save.failures.${status}`)} />
      )}
      {!hasFailed && hasRoomForHeadline && (
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {headline.label}
          </Text>
          <HeadlineAmount variant="figure" color={getHeadlineTone(headline)}>
            {headline.value}
          </HeadlineAmount>
        </View>
      )}
      <TextField
        ref={inputRef}
        variant="text"
        label={translate('calculator.save.label')}
        placeholder={translate('calculator.save.placeholder')}
        help={describeLengthLimit(label)}
        maxLength={MAXIMUM_LABEL_LENGTH}
        enterKeyHint="done"
        value={label}
        onChangeText={setLabel}
        onSubmitEditing={() => void saveOnce()}
      />
      <Button
        icon="bookmark-outline"
        label={translate('calculator.save.confirm')}
        isLoading={status === 'saving'}
        onPress={() => void saveOnce()}
      />
    </BottomSheet>
  );
}
