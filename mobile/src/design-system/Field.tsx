import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable } from './Touchable';

export interface FieldProps {
  label: string;
  help?: string;
  /** Replaces `help`. The screen announces it: native `Text` ignores `aria-live`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control and the help or error under it. The control labels itself. */
export function Field({
  label,
  help,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <View style={styles.errorRow}>
          <Icon name="alert-circle" size={16} color="error" />
          <Text role="alert" variant="caption" color="error" style={styles.fill}>
            {error}
          </Text>
        </View>
      )}
      {error === undefined && help !== undefined && (
        <Text variant="caption" color="textSecondary">
          {help}
        </Text>
      )}
    </View>
  );
}

interface SelectFieldProps extends FieldProps {
  /** The text of the current choice; `placeholder` shows without one. */
  valueLabel: string | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a picker, such as an `OptionSheet` or the date picker. */
export function SelectField({
  valueLabel,
  placeholder,
  icon = 'chevron-down',
  disabled,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const styles = useFieldStyles();
  const text = valueLabel ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={text === undefined ? fieldProps.label : `${fieldProps.label}, ${text}`}
        disabled={disabled}
        onPress={onPress}
        style={[styles.box, styles.selectBox, fieldProps.error !== undefined && styles.invalidBox]}
      >
        <Text
          variant="section"
          color={valueLabel === undefined ? 'textSecondary' : 'text'}
          style={styles.fill}
        >
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}

export const useFieldStyles = createStylesHook(({ colors }) => ({
  field: { gap: 6 },
  fill: { flex: 1 },
  errorRow: { flexDirection: 'row', gap: 6 },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectBox: { paddingVertical: SPACING.sm },
  // The padding gives back the extra border width, so the text does not move on focus.
  focusedBox: { borderWidth: 2, paddingHorizontal: SPACING.lg - 1, borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
}));
