import { ErrorBoundary } from 'react-error-boundary';
import { reportCrash } from '../../services/crashReports';
import { EmptyState } from '../ui';
import { Screen } from './Screen';

export function CrashBoundary({ hasBack = false, children }) {
  return (
    <ErrorBoundary
      onError={(error) => reportCrash(error)}
      fallbackRender={({ resetErrorBoundary }) => (
        <Screen header={hasBack}>
          <EmptyState
            icon="bandage-outline"
            title="Something went wrong"
            message="This screen stopped working. Your orders and drafts are safe."
            action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
          />
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
