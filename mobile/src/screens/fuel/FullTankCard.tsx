import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFieldAffixes, parseFieldValue } from '../../calculators/engine/field-values';
import { defineNumberField } from '../../calculators/engine/fields';
import { formatMessage } from '../../calculators/engine/message';
import { ChangeSince, computeChange } from '../../components/markets/Change';
import { Card, HeadlineAmount, SPACING, Text, TextField } from '../../design-system';
import { formatDate } from '../../formatting/dates';
import { type Decimal, roundMoney } from '../../formatting/decimal';
import { formatMoney } from '../../formatting/numbers';
import { translate, translateToolText } from '../../i18n';
import type { FuelReview } from '../../rate-pack/fuel-history';

const DEFAULT_TANK_SIZE = '50';
const TANK_SIZE_FIELD = defineNumberField('litres', {
  unit: 'litres',
  max: 100_000,
  isPositive: true,
});

function parseTankSize(text: string): { litres?: Decimal; error?: string } {
  if (text.trim() === '') {
    return { error: translateToolText('errors.required') };
  }
  const parsed = parseFieldValue(TANK_SIZE_FIELD, text);
  // A number field parses to a Decimal.
  return 'error' in parsed
    ? { error: formatMessage(parsed.error) }
    : { litres: parsed.value as Decimal };
}

function TankCost({ review, litres }: { review: FuelReview; litres: Decimal }): ReactElement {
  const { price, previous } = review;
  const cost = roundMoney(price.times(litres));
  return (
    <View style={styles.cost}>
      <Text variant="label" color="textSecondary">
        {translate('markets.fuelScreen.tank.cost', { price: formatMoney(price) })}
      </Text>
      <HeadlineAmount color="primary">{formatMoney(cost)}</HeadlineAmount>
      {previous && (
        <ChangeSince
          change={computeChange(cost.minus(roundMoney(previous.price.times(litres))))}
          date={formatDate(previous.date)}
        />
      )}
    </View>
  );
}

export function FullTankCard({ review }: { review: FuelReview }): ReactElement {
  const [text, setText] = useState(DEFAULT_TANK_SIZE);
  const { litres, error } = parseTankSize(text);
  return (
    <Card tone="primary" style={styles.card}>
      {litres ? (
        <TankCost review={review} litres={litres} />
      ) : (
        <Text color="textSecondary">{translate('markets.fuelScreen.tank.prompt')}</Text>
      )}
      <TextField
        label={translate('markets.fuelScreen.tank.size')}
        {...getFieldAffixes(TANK_SIZE_FIELD)}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        error={error}
        onChangeText={setText}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, cost: { gap: 2 } });
