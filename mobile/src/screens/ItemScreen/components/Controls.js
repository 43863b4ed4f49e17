import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BasketButton } from '../../../components/basket/BasketButton';
import { useGoBack } from '../../../components/layout';
import { IconButton, Stack, Text } from '../../../components/ui';
import { absoluteUrl } from '../../../config';
import { shareText } from '../../../services/share';
import { useOnline } from '../../../state/network';
import { useStyles } from '../ItemScreen.styles';

/** Round buttons that float over the photo, and become a `solid` header once it has scrolled away. */
export function Controls({ item, dates, solid }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  // Offline, the banner has already cleared the status bar.
  const offset = useOnline() ? top : 0;
  const variant = solid ? 'outlined' : 'overlay';
  const link = absoluteUrl(
    `/app/items/${item.id}${dates ? `?start=${dates.start}&end=${dates.end}` : ''}`,
  );

  return (
    <Stack
      row
      gap={2}
      style={[
        styles.controls,
        solid && styles.solidControls,
        { paddingTop: offset + 8 },
      ]}
    >
      <IconButton
        variant={variant}
        icon="chevron-back"
        label="Back"
        onPress={goBack}
      />
      <View style={styles.controlsTitle}>
        {solid && (
          <Text variant="strong" numberOfLines={1}>
            {item.title}
          </Text>
        )}
      </View>
      <BasketButton variant={variant} />
      <IconButton
        variant={variant}
        icon="share-outline"
        label="Share"
        onPress={() =>
          shareText(`${item.title}, from ${item.store.name}: ${link}`)
        }
      />
    </Stack>
  );
}
