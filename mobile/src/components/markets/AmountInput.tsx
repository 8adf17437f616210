import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { TextField } from '../../design-system';
import type { TextFieldProps } from '../../design-system/TextField';
import { type NumberDraftOptions, useNumberDraft } from '../fields/use-number-draft';

interface AmountInputProps
  extends
    Omit<NumberDraftOptions, 'onBlur'>,
    Pick<TextFieldProps, 'label' | 'error' | 'prefix' | 'suffix' | 'width'> {
  isDisabled?: boolean;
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
  const { containerRef, inputRef, inputProps } = useNumberDraft({
    fieldKey,
    focus,
    rawText,
    formattedText,
    onChange,
  });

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
        {...inputProps}
      />
    </View>
  );
}
