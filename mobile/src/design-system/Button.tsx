import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { type ColorName, MIN_TOUCH_TARGET, RADII, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tonal' | 'destructive' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { background?: ColorName; foreground: ColorName }> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceRaised', foreground: 'text' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  text: { foreground: 'primary' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `icon` with a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  trailingIcon,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        style,
      ]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={foreground} />}
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
  background?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  background,
  iconSize = 24,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  filled: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
