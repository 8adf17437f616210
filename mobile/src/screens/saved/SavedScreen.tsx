import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState, RADII, Skeleton, SPACING, TabScreen, Text } from '../../design-system';
import { translate } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSavedResults } from '../../store/saved-results-slice';
import { loadSavedResults } from '../../store/saved-results-thunks';
import { SavedResultList } from './SavedResultList';
import { UnreadableNotice } from './UnreadableNotice';

const SKELETON_ROW_COUNT = 4;
const ROW_HEIGHT = 67;

export function SavedScreen(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { status, summaries, unreadableKeys } = useAppSelector(selectSavedResults);
  const title = translate('saved.title');
  const reloadResults = (): void => void dispatch(loadSavedResults());

  useEffect(() => void dispatch(loadSavedResults()), [dispatch]);

  const unreadableNotice = unreadableKeys.length > 0 && (
    <UnreadableNotice count={unreadableKeys.length} />
  );

  if (status === 'loaded' && summaries.length > 0) {
    const count = (
      <Text variant="label" color="textSecondary">
        {translate('saved.count', { count: summaries.length })}
      </Text>
    );
    return (
      <TabScreen title={title} accessory={count} isScrollable={false}>
        <SavedResultList summaries={summaries} header={unreadableNotice || null} />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={title}>
      {(status === 'idle' || status === 'loading') && <LoadingRows />}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          accent="warning"
          title={translate('saved.failed.title')}
          message={translate('saved.failed.message')}
          action={{ label: translate('common.retry'), onPress: reloadResults }}
        />
      )}
      {status === 'loaded' &&
        (unreadableNotice || (
          <EmptyState
            icon="bookmark"
            title={translate('saved.empty.title')}
            message={translate('saved.empty.message')}
            action={{
              label: translate('saved.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }),
            }}
          />
        ))}
    </TabScreen>
  );
}

function LoadingRows(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={translate('saved.loading')} style={styles.rows}>
      <Skeleton width={96} height={18} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <Skeleton key={index} height={ROW_HEIGHT} borderRadius={RADII.row} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm, paddingTop: SPACING.xs } });
