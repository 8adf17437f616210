import { Fragment, type ReactElement } from 'react';

import type { CategoryId } from '../../calculators/engine/tool';
import { GuideRow } from '../../components/GuideRow';
import { NextDueDateCard } from '../../components/NextDueDateCard';
import { ListCard, SectionHeader, TabScreen } from '../../design-system';
import { listGuides } from '../../guides/guide-library';
import { translate } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { selectActivePack } from '../../store/rate-pack-slice';

/** `added` holds the guides that exist only in the pack. */
const TOPICS = ['added', 'work', 'everyday', 'business', 'saving'] as const;

const TOPICS_BY_CATEGORY: Record<CategoryId, (typeof TOPICS)[number]> = {
  salary: 'work',
  money: 'everyday',
  household: 'everyday',
  transport: 'everyday',
  tax: 'business',
  investments: 'saving',
  loans: 'saving',
};

export function LearnScreen(): ReactElement {
  const guides = listGuides(useAppSelector(selectActivePack));
  const sections = TOPICS.map((topic) => ({
    topic,
    guides: guides.filter(
      ({ categoryId }) => (categoryId ? TOPICS_BY_CATEGORY[categoryId] : 'added') === topic,
    ),
  })).filter((section) => section.guides.length > 0);

  return (
    <TabScreen title={translate('learn.title')}>
      <NextDueDateCard />
      {sections.map((section) => (
        <Fragment key={section.topic}>
          <SectionHeader title={translate(`learn.topics.${section.topic}`)} />
          <ListCard>
            {section.guides.map(({ id }) => (
              <GuideRow key={id} guideId={id} hasOwnIcon />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </TabScreen>
  );
}
