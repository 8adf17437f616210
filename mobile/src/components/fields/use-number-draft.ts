import { type RefObject, useEffect, useRef, useState } from 'react';
import type { TextInput, View } from 'react-native';

import { editDraft, getDraftValue, type NumberDraft } from './number-draft';
import type { FieldFocus } from './use-field-focus';

export interface NumberDraftOptions {
  fieldKey: string;
  focus: FieldFocus;
  /** The typed text, or undefined while the field shows a default or a calculated value. */
  rawText: string | undefined;
  /** The grouped value, typed or not. */
  formattedText: string | undefined;
  onChange: (rawText: string) => void;
  onBlur?: () => void;
}

interface NumberDraftBinding {
  containerRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
  inputProps: {
    value: string;
    onChangeText: (text: string) => void;
    onFocus: () => void;
    onBlur: () => void;
  };
}

/** Binds a number field to `focus`, and leaves its text as typed until it loses focus. */
export function useNumberDraft({
  fieldKey,
  focus,
  rawText,
  formattedText,
  onChange,
  onBlur,
}: NumberDraftOptions): NumberDraftBinding {
  const containerRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<NumberDraft | null>(null);

  useEffect(() => focus.registerField(fieldKey, { containerRef, inputRef }), [focus, fieldKey]);

  // A preset or another field can replace the value under a draft.
  const currentDraft: NumberDraft =
    draft && getDraftValue(draft) === rawText
      ? draft
      : { text: formattedText ?? rawText ?? '', hasAppGrouping: formattedText !== undefined };

  return {
    containerRef,
    inputRef,
    inputProps: {
      value: currentDraft.text,
      onChangeText(text) {
        const nextDraft = editDraft(currentDraft, text);
        setDraft(nextDraft);
        onChange(getDraftValue(nextDraft));
      },
      onFocus: () => focus.handleFocus(fieldKey),
      onBlur() {
        setDraft(null);
        onBlur?.();
        focus.handleBlur(fieldKey);
      },
    },
  };
}
