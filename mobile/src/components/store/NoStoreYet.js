import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../ui';

export function NoStoreYet() {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="outing"
      title="Rent out what they have outgrown"
      message="A store is free and takes about ten minutes. You set the prices and answer every request yourself."
      action={{
        label: 'Open your store',
        onPress: () => navigation.navigate('StoreWizard'),
      }}
    />
  );
}
