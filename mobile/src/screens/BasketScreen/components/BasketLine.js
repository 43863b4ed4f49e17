import { IconButton, Photo, Row, Skeleton } from '../../../components/ui';
import { ItemStatus } from '../../../generated/enums';
import { formatMoneyShort } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { useStyles } from '../BasketScreen.styles';

export const isWithdrawn = ({ data, error }) =>
  error?.status === 404 || (Boolean(data) && data.status !== ItemStatus.ACTIVE);

function describe(query) {
  if (isWithdrawn(query)) return 'No longer for rent. Take it out to go on.';
  if (!query.data) return 'Its details did not load.';
  const { pricePerDayCents, currency, minDays } = query.data;
  return `${formatMoneyShort(pricePerDayCents, currency)} a day${minDays > 1 ? ` · at least ${plural(minDays, 'day')}` : ''}`;
}

export function BasketLine({ query, onRemove }) {
  const styles = useStyles();
  if (query.isLoading) return <Skeleton height={76} radius={0} />;
  const title = query.data?.title ?? 'An item';
  return (
    <Row
      leading={<Photo url={query.data?.photos[0]} thumb style={styles.thumb} />}
      title={title}
      subtitle={describe(query)}
      danger={isWithdrawn(query)}
      trailing={
        <IconButton
          icon="trash-outline"
          color="quiet"
          label={`Remove ${title}`}
          onPress={onRemove}
        />
      }
    />
  );
}
