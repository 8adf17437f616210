import { memo, useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { type TextInput, View } from 'react-native';

import { getFieldAffixes } from '../../calculators/engine/field-values';
import type { NumericField } from '../../calculators/engine/fields';
import { TextField } from '../../design-system';
import type { FormFieldProps } from './form-values';
import { editDraft, getDraftValue, type NumberDraft } from './number-draft';
import type { FieldFocus } from './use-field-focus';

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
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<NumberDraft | null>(null);
  useEffect(() => focus.registerField(key, { containerRef, inputRef }), [focus, key]);

  const rawText = value === null ? '' : String(value);
  const showsDefault = value === null && !field.hasPlaceholderDefault;
  const formattedText = showsDefault || rawText.trim() !== '' ? valueText : undefined;
  // A preset can replace the value under a draft.
  const currentDraft: NumberDraft =
    draft && getDraftValue(draft) === value
      ? draft
      : { text: formattedText ?? rawText, hasAppGrouping: formattedText !== undefined };

  const isBlank = currentDraft.text === '';

  return (
    <View ref={containerRef} onLayout={focus.revealFocusedField} style={{ width }}>
      <TextField
        ref={inputRef}
        label={label}
        help={help}
        error={error}
        width={width}
        {...(currency === undefined ? getFieldAffixes(field) : { prefix: currency })}
        value={currentDraft.text}
        placeholder={isBlank ? (valueText ?? placeholder) : undefined}
        variant={isBlank && valueText === undefined ? 'text' : 'amount'}
        inputMode={field.type === 'int' ? 'numeric' : 'decimal'}
        autoComplete="off"
        autoCorrect={false}
        selectTextOnFocus={showsDefault && valueText !== undefined}
        onChangeText={(text) => {
          const nextDraft = editDraft(currentDraft, text);
          setDraft(nextDraft);
          onChange(getDraftValue(nextDraft));
        }}
        onFocus={() => focus.handleFocus(key)}
        onBlur={() => {
          setDraft(null);
          onBlur();
          focus.handleBlur(key);
        }}
      />
    </View>
  );
});
