import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

export function NoItemsYet() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="camera-outline"
      title="Add your first item."
      message="A photo, a title and a daily price get you most of the way."
      action={{
        label: 'Add your first item',
        onPress: () => navigation.navigate('ListingEditor'),
      }}
    />
  );
}
