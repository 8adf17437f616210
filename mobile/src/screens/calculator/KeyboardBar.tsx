import { memo, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import type { LabelledText } from '../../calculators/engine/result-view';
import type { FieldFocus } from '../../components/fields/use-field-focus';
import { MemoizedText } from '../../components/result/MemoizedText';
import {
  createStylesHook,
  GUTTER,
  HeadlineAmount,
  IconButton,
  SPACING,
  Text,
  Touchable,
} from '../../design-system';
import { translate } from '../../i18n';

/** The bar competes with the focused field for the little height that the keyboard leaves. */
const MAXIMUM_FONT_SCALE = 1.3;

interface KeyboardActionsProps {
  focus: FieldFocus;
  /** The text field after the focused one. */
  nextKey: string | undefined;
}

const KeyboardActions = memo(function KeyboardActions({ focus, nextKey }: KeyboardActionsProps) {
  const styles = useStyles();
  return (
    <>
      {nextKey !== undefined && (
        <IconButton
          icon="chevron-down"
          color="primary"
          iconSize={22}
          label={translate('calculator.form.nextField')}
          onPress={() => focus.focusField(nextKey)}
        />
      )}
      <Touchable
        aria-label={translate('common.done')}
        onPress={Keyboard.dismiss}
        style={styles.done}
      >
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
          {translate('common.done')}
        </Text>
      </Touchable>
    </>
  );
});

interface KeyboardBarProps extends KeyboardActionsProps {
  headline: LabelledText | undefined;
  /** Shown while there is no `headline`. */
  message: string | undefined;
}

/** Keeps the headline in view above the keyboard. */
export function KeyboardBar({ headline, message, ...actionProps }: KeyboardBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="keyboard-bar" style={[styles.bar, headline && styles.barWithResult]}>
      <View accessible style={styles.summary}>
        <MemoizedText
          variant={headline ? 'label' : 'caption'}
          color="textSecondary"
          numberOfLines={headline ? 1 : 2}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        >
          {headline?.label ?? message}
        </MemoizedText>
        {headline && (
          <HeadlineAmount variant="figure" color="primary">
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
    paddingVertical: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  barWithResult: {
    borderTopColor: `${colors.primary}29`,
    backgroundColor: colors.primaryContainer,
  },
  summary: { flex: 1 },
  done: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingRight: GUTTER },
}));
