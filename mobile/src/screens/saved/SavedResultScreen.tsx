import { type ReactElement, useCallback, useEffect, useState } from 'react';

import { EmptyState, RADII, Skeleton, StackScreen } from '../../design-system';
import { translate } from '../../i18n';
import type { RootScreenProps } from '../../navigation/routes';
import type { ReadResult } from '../../services/storage-envelope';
import { useAppDispatch } from '../../store/hooks';
import type { SavedResult } from '../../store/saved-result';
import { readSavedResult } from '../../store/saved-results-thunks';
import { Snapshot } from './Snapshot';

const SKELETON_HEIGHTS = [56, 120, 240];

export function SavedResultScreen({ route }: RootScreenProps<'SavedResult'>): ReactElement {
  const { savedResultId } = route.params;
  const dispatch = useAppDispatch();
  const [stored, setStored] = useState<ReadResult<SavedResult> | null>(null);
  const readResult = useCallback(
    () => void dispatch(readSavedResult(savedResultId)).then(setStored),
    [dispatch, savedResultId],
  );
  useEffect(readResult, [readResult]);

  if (stored?.status === 'found') {
    return <Snapshot savedResult={stored.value} />;
  }
  return (
    <StackScreen title={translate('saved.snapshot.title')}>
      {stored === null &&
        SKELETON_HEIGHTS.map((height) => (
          <Skeleton key={height} height={height} borderRadius={RADII.card} />
        ))}
      {stored?.status === 'missing' && (
        <EmptyState
          icon="bookmark-outline"
          title={translate('saved.snapshot.missingTitle')}
          message={translate('saved.snapshot.missingMessage')}
        />
      )}
      {stored !== null && stored.status !== 'missing' && (
        <EmptyState
          icon="alert-circle"
          accent="warning"
          title={translate('saved.snapshot.unreadableTitle')}
          message={translate('saved.snapshot.unreadableMessage')}
          action={{ label: translate('common.retry'), onPress: readResult }}
        />
      )}
    </StackScreen>
  );
}
