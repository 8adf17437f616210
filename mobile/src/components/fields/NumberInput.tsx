import { memo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { getFieldAffixes } from '../../calculators/engine/field-values';
import type { NumericField } from '../../calculators/engine/fields';
import { TextField } from '../../design-system';
import type { FormFieldProps } from './form-values';
import type { FieldFocus } from './use-field-focus';
import { useNumberDraft } from './use-number-draft';

interface NumberInputProps extends FormFieldProps<NumericField> {
  focus: FieldFocus;
  /** The formatted value in use, typed or default. Undefined while there is none. */
  valueText: string | undefined;
  /** Shown while the field is empty and has no default. */
  placeholder: string | undefined;
  /** The currency code of a `foreignCurrency` field, which is drawn as its prefix. */
  currency: string | undefined;
}

/** Shows the typed text untouched while it has focus, and the parsed value otherwise. */
export const NumberInput = memo(function NumberInput({
  field,
  control,
  focus,
  valueText,
  placeholder,
  currency,
  label,
  help,
  error,
  width,
}: NumberInputProps) {
  const { key } = field;
  const { value, onChange, onBlur } = useController({ name: key, control }).field;
  const rawText = value === null ? undefined : String(value);
  const showsDefault = value === null && !field.hasPlaceholderDefault;
  const formattedText = showsDefault || rawText?.trim() ? valueText : undefined;
  const { containerRef, inputRef, inputProps } = useNumberDraft({
    fieldKey: key,
    focus,
    rawText,
    formattedText,
    onChange,
    onBlur,
  });
  const isBlank = inputProps.value === '';

  return (
    <View ref={containerRef} onLayout={focus.revealFocusedField} style={{ width }}>
      <TextField
        ref={inputRef}
        label={label}
        help={help}
        error={error}
        width={width}
        {...(currency === undefined ? getFieldAffixes(field) : { prefix: currency })}
        {...inputProps}
        placeholder={isBlank ? (valueText ?? placeholder) : undefined}
        variant={isBlank && valueText === undefined ? 'text' : 'amount'}
        inputMode={field.type === 'int' ? 'numeric' : 'decimal'}
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={showsDefault && valueText !== undefined}
      />
    </View>
  );
});
