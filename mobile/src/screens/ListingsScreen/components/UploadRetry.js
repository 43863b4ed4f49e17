import { useNavigation } from '@react-navigation/native';
import { useSaveItem } from '../../../api/items';
import { Notice, toast } from '../../../components/ui';
import {
  photosOf,
  saveWithPhotos,
  useUnsentPhotos,
} from '../../../state/unsentPhotos';
import { plural } from '../../../utils/text';

export function UploadRetry({ item }) {
  const navigation = useNavigation();
  const saveItem = useSaveItem();
  const isOnThisDevice = useUnsentPhotos((unsent) => Boolean(unsent[item.id]));

  async function retry() {
    const saved = await saveWithPhotos(photosOf(item), (fields) =>
      saveItem.mutateAsync({ id: item.id, ...fields }),
    );
    if (saved.pendingPhotos === 0) toast.success('All photos are uploaded.');
    else
      toast.error(
        'The upload failed again. Try later, or edit the item and choose another photo.',
      );
  }

  const action = isOnThisDevice
    ? { label: 'Retry upload', onPress: retry, needsNetwork: true }
    : {
        label: 'Choose photos',
        onPress: () =>
          navigation.navigate('ListingEditor', { itemId: item.id }),
      };

  return (
    <Notice tone="waiting" icon="cloud-upload" action={action}>
      {`${plural(item.pendingPhotos, 'photo')} did not upload, so only you can see this item.`}
    </Notice>
  );
}
