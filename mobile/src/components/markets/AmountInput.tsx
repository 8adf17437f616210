import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type StyleProp, type TextInput, View, type ViewStyle } from 'react-native';

import { TextField } from '../../design-system';
import type { TextFieldProps } from '../../design-system/TextField';
import { editDraft, getDraftValue, type NumberDraft } from '../fields/number-draft';
import type { FieldFocus } from '../fields/use-field-focus';

interface AmountInputProps extends Pick<
  TextFieldProps,
  'label' | 'error' | 'prefix' | 'suffix' | 'width'
> {
  fieldKey: string;
  focus: FieldFocus;
  /** The typed text, or undefined while the field shows a calculated value. */
  rawText: string | undefined;
  /** The grouped value, typed or calculated. */
  formattedText: string | undefined;
  isDisabled?: boolean;
  onChange: (rawText: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** A controlled number field. The text is left as typed until the field loses focus. */
export function AmountInput({
  fieldKey,
  focus,
  rawText,
  formattedText,
  isDisabled = false,
  onChange,
  style,
  ...fieldProps
}: AmountInputProps): ReactElement {
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<NumberDraft | null>(null);
  useEffect(() => focus.registerField(fieldKey, { containerRef, inputRef }), [focus, fieldKey]);
  const currentDraft: NumberDraft =
    draft && getDraftValue(draft) === rawText
      ? draft
      : { text: formattedText ?? rawText ?? '', hasAppGrouping: formattedText !== undefined };

  return (
    <View ref={containerRef} onLayout={focus.revealFocusedField} style={style}>
      <TextField
        {...fieldProps}
        ref={inputRef}
        inputMode="decimal"
        autoComplete="off"
        selectTextOnFocus
        editable={!isDisabled}
        aria-disabled={isDisabled}
        value={currentDraft.text}
        onChangeText={(text) => {
          const nextDraft = editDraft(currentDraft, text);
          setDraft(nextDraft);
          onChange(getDraftValue(nextDraft));
        }}
        onFocus={() => focus.handleFocus(fieldKey)}
        onBlur={() => {
          setDraft(null);
          focus.handleBlur(fieldKey);
        }}
      />
    </View>
  );
}
