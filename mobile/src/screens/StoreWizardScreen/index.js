import { useMe } from '../../api/me';
import { useMyStore } from '../../api/stores';
import { QueryBoundary, Screen } from '../../components/layout';
import { StoreStatus } from '../../generated/enums';
import { StoreOpened } from './components/StoreOpened';
import { WizardSteps } from './components/WizardSteps';

export default function StoreWizardScreen() {
  const { home } = useMe().data;
  const query = useMyStore({ watchPayouts: true });
  const store = query.data;

  if (store === undefined) {
    return (
      <Screen title="Open your store">
        <QueryBoundary query={query} />
      </Screen>
    );
  }
  if (store && store.status !== StoreStatus.DRAFT)
    return <StoreOpened store={store} />;
  return <WizardSteps store={store} home={home} />;
}
