import { memo, type ReactElement, useEffect } from 'react';
import { Keyboard, View } from 'react-native';

import {
  createStylesHook,
  GUTTER,
  HeadlineAmount,
  SPACING,
  Text,
  Touchable,
  useIsNarrowLayout,
} from '../../design-system';
import { translate } from '../../i18n';
import type { FieldFocus } from '../fields/use-field-focus';
import { getHeadlineTone, type Headline } from './headline-tone';

/** The bar competes with the focused field for the little height that the keyboard leaves. */
const MAXIMUM_FONT_SCALE = 1.3;

interface KeyboardActionsProps {
  focus: FieldFocus;
  /** The text field after the focused one. */
  nextKey: string | undefined;
  /** Called after Done has closed the keyboard. */
  onDone?: () => void;
}

function BarButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const KeyboardActions = memo(function KeyboardActions({
  focus,
  nextKey,
  onDone,
}: KeyboardActionsProps) {
  const isNarrow = useIsNarrowLayout();

  function finishEditing(): void {
    Keyboard.dismiss();
    onDone?.();
  }

  return (
    <>
      {nextKey !== undefined && !isNarrow && (
        <BarButton
          label={translate('calculator.form.next')}
          onPress={() => focus.focusField(nextKey)}
        />
      )}
      <BarButton label={translate('common.done')} onPress={finishEditing} />
    </>
  );
});

interface KeyboardBarProps extends KeyboardActionsProps {
  headline: Headline | undefined;
  /** Shown while there is no `headline`. */
  message: string | undefined;
}

/** Keeps the headline in view above the keyboard. Mount it only while the keyboard is open. */
export function KeyboardBar({ headline, message, ...actionProps }: KeyboardBarProps): ReactElement {
  const styles = useStyles();
  const { focus } = actionProps;
  // Android's back button closes the keyboard but leaves the focus in the field.
  useEffect(() => () => focus.blurFocusedField(), [focus]);
  return (
    <View testID="keyboard-bar" style={[styles.bar, headline && styles[getHeadlineTone(headline)]]}>
      <View accessible style={styles.summary}>
        <Text
          variant={headline ? 'label' : 'caption'}
          color="textSecondary"
          numberOfLines={headline ? 1 : 2}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        >
          {headline?.label ?? message}
        </Text>
        {headline && (
          <HeadlineAmount variant="figure" color={getHeadlineTone(headline)}>
            {headline.value}
          </HeadlineAmount>
        )}
      </View>
      <KeyboardActions {...actionProps} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: GUTTER - SPACING.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  warning: { borderTopColor: `${colors.warning}66`, backgroundColor: colors.warningContainer },
  primary: {
    borderTopColor: `${colors.primary}66`,
    backgroundColor: colors.primaryContainer,
  },
  summary: { flex: 1 },
  button: { justifyContent: 'center', paddingHorizontal: SPACING.md },
}));
