import { useMyStore } from '../../api/stores';
import { QueryBoundary, Screen } from '../../components/layout';
import { NoStoreYet } from '../../components/store/NoStoreYet';
import { SettingsForm } from './components/SettingsForm';

export default function StoreSettingsScreen() {
  const query = useMyStore();
  if (query.data) return <SettingsForm store={query.data} />;
  return (
    <Screen title="Store settings">
      <QueryBoundary query={query}>{() => <NoStoreYet />}</QueryBoundary>
    </Screen>
  );
}
