import type { ReactElement } from 'react';

import { ListCard, SectionHeader } from '../design-system';
import { translate } from '../i18n';
import { GuideRow } from './GuideRow';

/** A heading and a card of guides. */
export function GuideSection({ guideIds }: { guideIds: readonly string[] }): ReactElement {
  return (
    <>
      <SectionHeader title={translate('learn.relatedGuides')} />
      <ListCard>
        {guideIds.map((guideId) => (
          <GuideRow key={guideId} guideId={guideId} />
        ))}
      </ListCard>
    </>
  );
}
