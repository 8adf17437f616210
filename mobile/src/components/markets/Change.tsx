import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type TextVariant, useFontScale } from '../../design-system';
import { Decimal } from '../../formatting/decimal';
import { formatMoney, formatPercent } from '../../formatting/numbers';
import { translate } from '../../i18n';

export interface ChangeView {
  direction: 'up' | 'down' | 'none';
  /** The size of the change, without a sign. */
  amount: string;
}

export function computeChange(
  difference: Decimal,
  formatAmount: (amount: Decimal) => string = formatMoney,
): ChangeView {
  const amount = formatAmount(difference.absoluteValue());
  if (difference.isZero()) {
    return { direction: 'none', amount };
  }
  return { direction: difference.isNegative() ? 'down' : 'up', amount };
}

export function computePercentChange(
  before: Decimal | number,
  after: Decimal | number,
): ChangeView {
  const percent = new Decimal(after).minus(before).dividedBy(before).times(100);
  return computeChange(percent, (amount) =>
    amount.lessThan(0.005) ? `<${formatPercent(0.01)}` : formatPercent(amount, 2),
  );
}

/** Returns `Up K2.80`, `Down K2.80` or `No change`. */
export function describeChange({ direction, amount }: ChangeView): string {
  return translate(`markets.change.${direction}`, { amount });
}

const ARROW_SIZE = 13;
const DIRECTION_COLORS = { up: 'copper', down: 'primary', none: 'textSecondary' } as const;

interface ChangeProps {
  change: ChangeView;
  variant?: TextVariant;
}

/** An arrow and an amount. Every figure that has one is a cost, so a fall is the good news. */
export function Change({ change, variant = 'caption' }: ChangeProps): ReactElement {
  const { direction, amount } = change;
  const color = DIRECTION_COLORS[direction];
  const arrowSize = ARROW_SIZE * useFontScale();
  return (
    <View style={styles.change}>
      {direction !== 'none' && <Icon name={`caret-${direction}`} size={arrowSize} color={color} />}
      <Text
        isTabular
        variant={variant}
        color={color}
        aria-label={describeChange(change)}
        style={styles.text}
      >
        {direction === 'none' ? describeChange(change) : amount}
      </Text>
    </View>
  );
}

/** A `Change` followed by the date that it is measured from. */
export function ChangeSince({ change, date }: { change: ChangeView; date: string }): ReactElement {
  return (
    <View accessible style={styles.changeSince}>
      <Change change={change} variant="label" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {translate('markets.change.since', { date })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  changeSince: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  text: { flexShrink: 1 },
});
