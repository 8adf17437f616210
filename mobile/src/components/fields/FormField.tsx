import type { ReactElement } from 'react';

import { formatFieldNumber } from '../../calculators/engine/field-values';
import type { Field } from '../../calculators/engine/fields';
import { formatMessage } from '../../calculators/engine/message';
import type { FieldState } from '../../calculators/engine/resolve-inputs';
import { findFieldHelp, getFieldLabel } from '../../calculators/engine/tool-text';
import { translate } from '../../i18n';
import { ChoiceInput } from './ChoiceInput';
import { DateInput } from './DateInput';
import type { FormFieldProps } from './form-values';
import { NumberInput } from './NumberInput';
import { SwitchInput } from './SwitchInput';
import type { FieldFocus } from './use-field-focus';

interface FormFieldOwnProps extends Omit<FormFieldProps<Field>, 'field' | 'label' | 'help'> {
  focus: FieldFocus;
  state: FieldState;
  /** True if the field's value, or its lack of one, prevents a result. */
  isBlocking: boolean;
  /** The value of the tool's `currency` field, if it has one. */
  currency: string | undefined;
}

/** Reduces a `FieldState`, which is new on each keystroke, to the props of a memoised input. */
export function FormField({
  state,
  focus,
  isBlocking,
  currency,
  ...ownProps
}: FormFieldOwnProps): ReactElement {
  const { field, value } = state;
  const props = {
    ...ownProps,
    label: getFieldLabel(ownProps.toolId, field.key),
    help: state.help ? formatMessage(state.help) : findFieldHelp(ownProps.toolId, field.key),
  };
  const textValue = typeof value === 'string' ? value : undefined;
  switch (field.type) {
    case 'enum':
      return <ChoiceInput {...props} field={field} value={textValue} />;
    case 'date':
      return <DateInput {...props} field={field} value={textValue} />;
    case 'bool':
      return <SwitchInput {...props} field={field} value={value === true} />;
    default: {
      const isNumeric = typeof value === 'number' || typeof value === 'object';
      const isOptional = !field.required && !isBlocking;
      return (
        <NumberInput
          {...props}
          field={field}
          focus={focus}
          currency={field.unit === 'foreignCurrency' ? currency : undefined}
          valueText={isNumeric ? formatFieldNumber(field, value) : undefined}
          placeholder={isOptional ? translate('calculator.form.optional') : undefined}
        />
      );
    }
  }
}
