import { useServerConfig } from '../../api/config';
import { QueryBoundary, Screen } from '../../components/layout';
import { Notice, SkeletonList } from '../../components/ui';
import { ServerMode } from '../../generated/enums';
import { DemoAccounts } from './components/DemoAccounts';
import { GoogleButton } from './components/GoogleButton';
import { Welcome } from './components/Welcome';

export default function SignInScreen() {
  const config = useServerConfig();
  const isSandbox = config.data?.mode === ServerMode.SANDBOX;
  return (
    <Screen
      header={false}
      footer={config.data && <GoogleButton google={config.data.google} />}
    >
      <Welcome withPromises={!config.isLoading && !isSandbox} />
      {config.isPaused && !config.data ? (
        <Notice tone="waiting" icon="cloud-offline-outline">
          Connect to the internet to sign in.
        </Notice>
      ) : (
        <QueryBoundary
          query={config}
          skeleton={<SkeletonList count={3} height={60} />}
        >
          {() => isSandbox && <DemoAccounts />}
        </QueryBoundary>
      )}
    </Screen>
  );
}
