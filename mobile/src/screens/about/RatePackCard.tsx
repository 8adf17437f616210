import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import {
  Button,
  type IconName,
  ListCard,
  ListRow,
  Notice,
  SPACING,
  type Tone,
} from '../../design-system';
import { formatDate, toIsoDate } from '../../formatting/dates';
import { translate } from '../../i18n';
import { describeFigureChange } from '../../rate-pack/pack-diff';
import { selectIsOnline } from '../../store/device-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  type PackCheck,
  selectActivePack,
  selectIsCheckingForPack,
  selectLastPackCheck,
  selectPackDownload,
} from '../../store/rate-pack-slice';
import { checkForPack } from '../../store/rate-pack-thunks';

interface CheckStatus {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message: string;
}

export function RatePackCard(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pack = useAppSelector(selectActivePack);
  const download = useAppSelector(selectPackDownload);
  const lastCheck = useAppSelector(selectLastPackCheck);
  const isChecking = useAppSelector(selectIsCheckingForPack);
  const isOnline = useAppSelector(selectIsOnline);
  const [firstChange, ...otherChanges] = download?.changes.flatMap(({ figures }) => figures) ?? [];

  async function checkAndAnnounce(): Promise<void> {
    const outcome = await dispatch(checkForPack());
    if (outcome !== null) {
      AccessibilityInfo.announceForAccessibility(translate(`about.rates.outcomes.${outcome}`));
    }
  }

  return (
    <ListCard>
      <View style={styles.check}>
        <ListRow
          icon="shield-checkmark"
          title={translate('about.rates.asOf', { date: pack.effectiveDate })}
          subtitle={translate('about.rates.version', { version: pack.version })}
          style={styles.version}
        />
        <Notice {...describeCheckStatus(lastCheck, isOnline)} />
        <Button
          variant="secondary"
          icon="refresh"
          label={translate(isChecking ? 'about.rates.checking' : 'about.rates.check')}
          isLoading={isChecking}
          disabled={!isOnline}
          onPress={() => void checkAndAnnounce()}
        />
      </View>
      {firstChange && (
        <ListRow
          title={translate('about.changes.title')}
          subtitle={
            otherChanges.length === 0
              ? describeFigureChange(firstChange)
              : translate('about.changes.summary', {
                  change: describeFigureChange(firstChange),
                  count: otherChanges.length,
                })
          }
          onPress={() => navigation.navigate('RateChanges')}
        />
      )}
    </ListCard>
  );
}

function describeCheckStatus(lastCheck: PackCheck | null, isOnline: boolean): CheckStatus {
  if (!isOnline) {
    const message = translate('about.rates.offline');
    return { tone: 'warning', icon: 'cloud-offline-outline', message };
  }
  if (lastCheck === null) {
    return { tone: 'neutral', message: translate('about.rates.neverChecked') };
  }
  const { outcome, checkedAt } = lastCheck;
  const checkTime = new Date(checkedAt);
  return {
    tone: outcome === 'updated' || outcome === 'up-to-date' ? 'primary' : 'warning',
    title: translate(`about.rates.outcomes.${outcome}`),
    message: translate('about.rates.lastChecked', {
      date: formatDate(toIsoDate(checkTime)),
      time: checkTime.toTimeString().slice(0, 'HH:mm'.length),
    }),
  };
}

const styles = StyleSheet.create({
  check: { gap: SPACING.md, paddingBottom: SPACING.md },
  version: { paddingBottom: 0 },
});
