import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
  type StyleProp,
} from 'react-native';

import { IconButton } from './Button';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { useFontScale } from './device-metrics';
import { Icon } from './Icon';
import { useContentWidth } from './layout';
import { Text } from './Text';
import { estimateTextWidth } from './text-metrics';
import { useTheme } from './theme';
import { FONT_FAMILIES, MIN_TOUCH_TARGET, OPACITY, SPACING, TYPOGRAPHY } from './tokens';

const MAX_INPUT_FONT_SCALE = 1.6;
const MAX_AFFIX_FONT_SCALE = 1.3;
const MIN_INPUT_FONT_SIZE = 16;
/** The width of the box's border and padding, the gap beside an affix, and the cursor. */
const AMOUNT_NON_TEXT_WIDTH = 44;

function useInputFontScale(): number {
  return Math.min(useFontScale(), MAX_INPUT_FONT_SCALE);
}

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactElement | false;
  trailing?: ReactElement | false;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A text input in a bordered box that shows focus. A press anywhere in the box focuses it. */
function InputBox({
  ref,
  leading,
  trailing,
  boxStyle,
  onFocus,
  onBlur,
  selectTextOnFocus = false,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, scheme } = useTheme();
  const fieldStyles = useFieldStyles();
  const fontSize = TYPOGRAPHY.reading.fontSize * useInputFontScale();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        fieldStyles.box,
        isFocused && fieldStyles.focusedBox,
        inputProps.editable === false && styles.disabled,
        boxStyle,
      ]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        allowFontScaling={false}
        {...inputProps}
        // Left on, Android selects again at the next layout, and a digit then replaces the amount.
        selectTextOnFocus={selectTextOnFocus && !isFocused}
        onFocus={(event) => {
          setIsFocused(true);
          // iOS applies `selectTextOnFocus` in `focus()`, but not on a tap.
          if (selectTextOnFocus && Platform.OS === 'ios') {
            inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
          }
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, { color: colors.text, fontSize }, style]}
      />
      {trailing}
    </Pressable>
  );
}

function Affix({ text }: { text: string }): ReactElement {
  return (
    <Text
      aria-hidden
      variant="header"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_AFFIX_FONT_SCALE}
    >
      {text}
    </Text>
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Drawn before the text, such as "K". */
  prefix?: string;
  /** Drawn after the text, such as "%" or "months". */
  suffix?: string;
  /** `amount` is large and tabular; `text` is for free text such as a label. */
  variant?: 'amount' | 'text';
  /** The width that a long amount shrinks to fit, if the field is narrower than the content. */
  width?: number;
}

export function TextField({
  label,
  help,
  error,
  style,
  prefix,
  suffix,
  variant = 'amount',
  width,
  ...inputProps
}: TextFieldProps): ReactElement {
  const fieldStyles = useFieldStyles();
  const contentWidth = useContentWidth();
  const affixSize = TYPOGRAPHY.header.fontSize * Math.min(useFontScale(), MAX_AFFIX_FONT_SCALE);
  const affixWidth = estimateTextWidth(`${prefix ?? ''}${suffix ?? ''}`) * affixSize;
  const availableWidth = (width ?? contentWidth) - AMOUNT_NON_TEXT_WIDTH - affixWidth;
  const textWidth = estimateTextWidth(inputProps.value || '0');
  const preferredSize = TYPOGRAPHY.input.fontSize * useInputFontScale();
  const fittedSize = Math.max(availableWidth / textWidth, MIN_INPUT_FONT_SIZE);
  const fontSize = Math.floor(Math.min(preferredSize, fittedSize));
  return (
    <Field label={label} help={help} error={error} style={style}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? help ?? suffix}
        {...inputProps}
        leading={prefix !== undefined && <Affix text={prefix} />}
        trailing={suffix !== undefined && <Affix text={suffix} />}
        boxStyle={error !== undefined && fieldStyles.invalidBox}
        style={variant === 'amount' && [styles.amount, { fontSize }]}
      />
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  clearLabel: string;
  /** Longest first. The first that fits the field is shown. */
  placeholders: readonly string[];
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
}

const MAX_QUERY_LENGTH = 80;
const SEARCH_NON_TEXT_WIDTH = 62;
/** The width estimate covers the heaviest weight; regular text is narrower by this ratio. */
const REGULAR_WIDTH_RATIO = 0.92;

export function SearchField({
  label,
  clearLabel,
  placeholders,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const fontSize = TYPOGRAPHY.reading.fontSize * useInputFontScale();
  const availableWidth = useContentWidth() - SEARCH_NON_TEXT_WIDTH;
  const placeholder = placeholders.find(
    (text) => estimateTextWidth(text) * REGULAR_WIDTH_RATIO * fontSize <= availableWidth,
  );
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      placeholder={placeholder ?? placeholders[placeholders.length - 1]}
      {...inputProps}
      leading={<Icon name="search" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            iconSize={20}
            color="textSecondary"
            label={clearLabel}
            onPress={() => inputProps.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring. No lineHeight: it misplaces the text of an iOS input.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  amount: { fontFamily: FONT_FAMILIES.semibold, fontVariant: ['tabular-nums'] },
  disabled: { opacity: OPACITY.disabled },
  clearButton: { marginRight: -SPACING.md },
});
