import { useNavigation } from '@react-navigation/native';
import { useStoreItems } from '../../api/items';
import { makeStyles } from '../../theme';
import { formatRange } from '../../utils/days';
import { gearPrice } from '../gear/gearPrice';
import {
  Button,
  IconButton,
  Panel,
  Photo,
  Stack,
  Section,
  Tappable,
  Text,
} from '../ui';

/** The store's other items, and with dates only those that are free then. */
export function OtherGear({ storeId, exceptIds, dates, onAdd }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const query = useStoreItems(
    storeId,
    dates ? { start: dates.start, end: dates.end, onlyFree: true } : {},
  );
  const items = (query.data?.results ?? []).filter(
    (item) => !exceptIds.includes(item.id),
  );
  if (items.length === 0) return null;

  return (
    <Section
      title={
        dates
          ? `Also free ${formatRange(dates.start, dates.end)}`
          : 'More from this store'
      }
    >
      <Panel flush>
        {items.map((item) => {
          const { amount, unit } = gearPrice({
            ...item,
            totalCents: item.price?.totalCents ?? null,
          });
          const open = () =>
            navigation.push('Item', {
              itemId: item.id,
              start: dates?.start,
              end: dates?.end,
            });
          return (
            <Stack key={item.id} row style={styles.row}>
              <Tappable
                label={`${item.title}, ${amount} ${unit}`}
                onPress={open}
                style={styles.item}
              >
                <Photo url={item.photos[0]} thumb style={styles.photo} />
                <Stack grow gap={0}>
                  <Text variant="strong" numberOfLines={2}>
                    {item.title}
                  </Text>
                  <Text
                    variant="caption"
                    color="quiet"
                  >{`${amount} ${unit}`}</Text>
                </Stack>
              </Tappable>
              <IconButton
                variant="outlined"
                icon="add"
                color="accent"
                label={`Add ${item.title} to the basket`}
                onPress={() => onAdd(item.id)}
              />
            </Stack>
          );
        })}
        {query.hasNextPage && (
          <Button
            variant="quiet"
            label="Show more"
            onPress={() => query.fetchNextPage()}
          />
        )}
      </Panel>
    </Section>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  row: { padding: space(3) },
  item: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space(3) },
  photo: { width: 52, height: 52, borderRadius: radius.field },
}));
