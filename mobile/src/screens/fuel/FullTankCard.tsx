import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatFieldNumber, getFieldAffixes } from '../../calculators/engine/field-values';
import type { FieldFocus } from '../../components/fields/use-field-focus';
import { AmountInput } from '../../components/markets/AmountInput';
import { ChangeSince } from '../../components/markets/Change';
import { Card, HeadlineAmount, SPACING, Text } from '../../design-system';
import { formatDate } from '../../formatting/dates';
import { translate } from '../../i18n';
import { type FullTank, TANK_SIZE_FIELD } from './full-tank';

interface FullTankCardProps {
  tank: FullTank;
  /** The date of the review that `tank.change` is measured from. */
  previousDate: string | undefined;
  sizeText: string;
  focus: FieldFocus;
  onSizeChange: (sizeText: string) => void;
}

export function FullTankCard({
  tank: { litres, headline, change, error },
  previousDate,
  sizeText,
  focus,
  onSizeChange,
}: FullTankCardProps): ReactElement {
  return (
    <Card tone="primary" style={styles.card}>
      <AmountInput
        fieldKey={TANK_SIZE_FIELD.key}
        focus={focus}
        label={translate('markets.fuelScreen.tank.size')}
        {...getFieldAffixes(TANK_SIZE_FIELD)}
        rawText={sizeText}
        formattedText={litres && formatFieldNumber(TANK_SIZE_FIELD, litres)}
        error={error}
        onChange={onSizeChange}
      />
      {headline && (
        <View accessible style={styles.cost}>
          <Text variant="label" color="textSecondary">
            {headline.label}
          </Text>
          <HeadlineAmount color="primary">{headline.value}</HeadlineAmount>
          {change && previousDate !== undefined && (
            <ChangeSince change={change} date={formatDate(previousDate)} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg }, cost: { gap: 2 } });
