import { memo, useState } from 'react';

import { computeReviewChange } from '../../components/markets/fuel-presentation';
import { PriceRow } from '../../components/markets/PriceRow';
import { Button, ListCard } from '../../design-system';
import { formatDate } from '../../formatting/dates';
import { formatMoney } from '../../formatting/numbers';
import { translate } from '../../i18n';
import type { FuelReview } from '../../rate-pack/fuel-history';

const COLLAPSED_REVIEW_COUNT = 4;

/** The chart's figures as a list, newest first. */
export const ReviewList = memo(function ReviewList({
  reviews,
}: {
  reviews: readonly FuelReview[];
}) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReviews = reviews.slice(isExpanded ? 0 : -COLLAPSED_REVIEW_COUNT).reverse();
  return (
    <ListCard>
      {visibleReviews.map((review) => (
        <PriceRow
          key={review.date}
          title={formatDate(review.date)}
          price={formatMoney(review.price)}
          change={computeReviewChange(review)}
        />
      ))}
      {reviews.length > COLLAPSED_REVIEW_COUNT && (
        <Button
          variant="text"
          label={translate(`markets.fuelScreen.reviews.${isExpanded ? 'showFewer' : 'showAll'}`, {
            count: reviews.length,
          })}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
});
