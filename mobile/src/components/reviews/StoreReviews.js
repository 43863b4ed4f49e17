import { useStoreReviews } from '../../api/reviews';
import { formatMonth } from '../../utils/instants';
import { QueryBoundary } from '../layout';
import {
  Avatar,
  Button,
  Panel,
  Section,
  SkeletonList,
  Stack,
  Stars,
  Text,
} from '../ui';

function Review({ review: { author, stars, comment, createdAt } }) {
  const name = author?.displayName ?? 'Former member';
  return (
    <Panel>
      <Stack row>
        <Avatar url={author?.photoUrl} name={name} size={36} />
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="quiet">
            {formatMonth(createdAt)}
          </Text>
        </Stack>
        <Stars value={stars} size={14} />
      </Stack>
      {Boolean(comment) && <Text>{comment}</Text>}
    </Panel>
  );
}

export function StoreReviews({ storeId }) {
  const reviews = useStoreReviews(storeId);
  return (
    <Section title="Reviews">
      <QueryBoundary query={reviews} skeleton={<SkeletonList count={2} />}>
        {({ results }) => (
          <Stack>
            {results.length === 0 && (
              <Text color="quiet">
                No reviews yet. Families can write one after a completed rental.
              </Text>
            )}
            {results.map((review) => (
              <Review key={review.id} review={review} />
            ))}
            {reviews.hasNextPage && (
              <Button
                variant="secondary"
                label="More reviews"
                needsNetwork
                onPress={() => reviews.fetchNextPage({ throwOnError: true })}
              />
            )}
          </Stack>
        )}
      </QueryBoundary>
    </Section>
  );
}
