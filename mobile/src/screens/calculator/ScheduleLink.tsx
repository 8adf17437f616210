import { memo } from 'react';
import type { UseFormGetValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { type FormValues, toRawInputs } from '../../components/fields/form-values';
import { Icon, SPACING, Text, Touchable } from '../../design-system';
import { usePushScreen } from '../../hooks/use-push-screen';
import { translate } from '../../i18n';

interface ScheduleLinkProps {
  toolId: string;
  paymentCount: number;
  getValues: UseFormGetValues<FormValues>;
}

export const ScheduleLink = memo(function ScheduleLink({
  toolId,
  paymentCount,
  getValues,
}: ScheduleLinkProps) {
  const pushScreen = usePushScreen();
  const label = translate('calculator.schedule.open', { count: paymentCount });
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        Keyboard.dismiss();
        pushScreen('Schedule', { toolId, inputs: toRawInputs(getValues()) });
      }}
      style={styles.link}
    >
      <Text variant="bodyStrong" color="primary" style={styles.label}>
        {label}
      </Text>
      <Icon name="chevron-forward" size={18} color="primary" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm },
  label: { flex: 1 },
});
