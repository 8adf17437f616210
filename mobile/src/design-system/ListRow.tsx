import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from './Amount';
import { Icon, type IconName, IconTile } from './Icon';
import { useIsNarrowLayout } from './layout';
import { Text } from './Text';
import { type Accent, MIN_TOUCH_TARGET, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { WrappingRow } from './ValueRow';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  accent?: Accent;
  /** An amount at the end of the row. It moves under the title when the row is narrow. */
  value?: string;
  /** Replaces the chevron of a row with `onPress`; `null` shows nothing. */
  trailing?: ReactNode;
  /** Rendered under the subtitle, such as a `Pill`. */
  children?: ReactNode;
}

/** A row without horizontal padding, for use inside a `ListCard` or a sheet. */
export function ListRow({
  title,
  subtitle,
  icon,
  accent,
  value,
  trailing,
  children,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isTouchable = touchableProps.onPress !== undefined;
  const chevron = isTouchable && <Icon name="chevron-forward" size={18} />;
  const texts = (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );
  const content = (
    <>
      {icon && !isNarrow && <IconTile icon={icon} accent={accent} />}
      <View style={styles.content}>
        {value === undefined ? (
          texts
        ) : (
          <WrappingRow trailing={<Amount>{value}</Amount>}>{texts}</WrappingRow>
        )}
        {Children.toArray(children).length > 0 && <View style={styles.details}>{children}</View>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!isTouchable) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  content: { flex: 1, gap: 2 },
  details: { gap: 6, marginTop: SPACING.xs },
});
