import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BasketButton } from '../../../components/basket/BasketButton';
import { useGoBack } from '../../../components/layout';
import { IconButton, Stack } from '../../../components/ui';
import { absoluteUrl } from '../../../config';
import { shareText } from '../../../services/share';
import { useOnline } from '../../../state/network';
import { useStyles } from '../ItemScreen.styles';

/** The round buttons that float over the photo and stay while the page scrolls. */
export function Controls({ item, dates }) {
  const styles = useStyles();
  const goBack = useGoBack();
  const { top } = useSafeAreaInsets();
  // Offline, the banner has already cleared the status bar.
  const offset = useOnline() ? top : 0;
  const link = absoluteUrl(
    `/app/items/${item.id}${dates ? `?start=${dates.start}&end=${dates.end}` : ''}`,
  );

  return (
    <Stack row gap={2} style={[styles.controls, { top: offset + 12 }]}>
      <IconButton
        variant="overlay"
        icon="chevron-back"
        label="Back"
        onPress={goBack}
      />
      <View style={styles.controlsGap} />
      <BasketButton variant="overlay" />
      <IconButton
        variant="overlay"
        icon="share-outline"
        label="Share"
        onPress={() =>
          shareText(`${item.title}, from ${item.store.name}: ${link}`)
        }
      />
    </Stack>
  );
}
