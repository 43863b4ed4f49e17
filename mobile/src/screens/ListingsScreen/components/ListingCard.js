import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  IconButton,
  Photo,
  Stack,
  StatusChip,
  Tappable,
  Text,
} from '../../../components/ui';
import { ItemStatus } from '../../../generated/enums';
import { photosOf } from '../../../state/unsentPhotos';
import { photoSource } from '../../../state/uploads';
import { useLargeText } from '../../../theme';
import { itemStatuses } from '../../../utils/labels';
import { formatMoneyShort } from '../../../utils/money';
import { useStyles } from '../ListingsScreen.styles';
import { UploadRetry } from './UploadRetry';

export function ListingCard({ item, onMore }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLarge = useLargeText();
  const isSold = item.status === ItemStatus.SOLD;
  const isForSale = Boolean(item.salePriceCents) && !isSold;
  const status = itemStatuses[item.status];
  const [cover] = photosOf(item);
  const price = formatMoneyShort(item.pricePerDayCents, item.currency);

  return (
    <View style={styles.card}>
      <Stack row gap={0}>
        <Tappable
          label={`${item.title}, ${price} a day, ${status.label}${isForSale ? ', For sale' : ''}`}
          style={[styles.summary, isLarge && styles.stacked]}
          onPress={() =>
            navigation.navigate(isSold ? 'Item' : 'ListingEditor', {
              itemId: item.id,
            })
          }
        >
          <Photo thumb url={cover && photoSource(cover)} style={styles.photo} />
          <Stack grow={!isLarge} gap={1}>
            <Text variant="strong" numberOfLines={2}>
              {item.title}
            </Text>
            <Text variant="label" color="accent">
              {price} a day
            </Text>
            <Stack row wrap gap={1}>
              <StatusChip label={status.label} tone={status.tone} />
              {isForSale && <StatusChip label="For sale" tone="info" />}
            </Stack>
          </Stack>
        </Tappable>
        <IconButton
          icon="ellipsis-vertical"
          label={`More for ${item.title}`}
          onPress={onMore}
        />
      </Stack>
      {item.pendingPhotos > 0 && !isSold && <UploadRetry item={item} />}
    </View>
  );
}
