import type { ReactElement } from 'react';

import { getGuideAppearance } from '../catalog/categories';
import { ListRow } from '../design-system';
import { findGuide } from '../guides/guide-library';
import { usePushScreen } from '../hooks/use-push-screen';
import { useAppSelector } from '../store/hooks';
import { selectActivePack } from '../store/rate-pack-slice';

interface GuideRowProps {
  guideId: string;
  /** Shows the guide's own icon. Among tools, the default book icon marks it as a guide. */
  hasOwnIcon?: boolean;
}

/** A link to a guide, for use inside a `ListCard`. */
export function GuideRow({ guideId, hasOwnIcon = false }: GuideRowProps): ReactElement | null {
  const pushScreen = usePushScreen();
  const guide = findGuide(useAppSelector(selectActivePack), guideId);
  if (!guide) return null;
  return (
    <ListRow
      {...getGuideAppearance(hasOwnIcon ? guide : {})}
      title={guide.title}
      subtitle={guide.summary}
      trailing={null}
      aria-label={guide.title}
      accessibilityHint={guide.summary}
      onPress={() => pushScreen('Guide', { guideId })}
    />
  );
}
