import { Children, Fragment, isValidElement, memo, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { createStylesHook } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  /** `primary` and `warning` are the tinted result card. */
  tone?: 'surface' | 'primary' | 'warning';
}

export function Card({ tone = 'surface', style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.card, tone !== 'surface' && [styles.tinted, styles[tone]], style]}
    />
  );
}

export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable {...touchableProps} style={[styles.card, style]} />;
}

export const Divider = memo(function Divider({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
});

/** A card of rows, such as `ListRow`s, with a divider between consecutive children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tinted: { padding: SPACING.xl, borderWidth: 0 },
  primary: { backgroundColor: colors.primaryContainer },
  warning: { backgroundColor: colors.warningContainer },
  list: { paddingVertical: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
