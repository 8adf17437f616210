import { memo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import type { BoolField } from '../../calculators/engine/fields';
import { Notice, SwitchRow } from '../../design-system';
import type { FormFieldProps } from './form-values';

export const SwitchInput = memo(function SwitchInput({
  field,
  control,
  label,
  help,
  error,
  width,
  value,
}: FormFieldProps<BoolField> & { value: boolean }) {
  const { onChange } = useController({ name: field.key, control }).field;
  return (
    <View style={{ width }}>
      <SwitchRow label={label} help={help} value={value} onChange={onChange} />
      {error !== undefined && <Notice tone="error" message={error} />}
    </View>
  );
});
