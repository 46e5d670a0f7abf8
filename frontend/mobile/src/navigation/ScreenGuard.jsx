import { ErrorBoundary } from 'react-error-boundary';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import { logError } from '@/utils/errors';

/** Offers a way back if a screen throws or its code fails to load. */
export default function ScreenGuard({ navigation, children }) {
  const renderFailure = ({ resetErrorBoundary }) => (
    <EmptyState
      icon="alert-circle-outline"
      title="This screen ran into a problem"
      message="Your data is safe."
    >
      <ActionButton onPress={resetErrorBoundary}>Try again</ActionButton>
      {navigation.canGoBack() && (
        <ActionButton mode="outlined" onPress={navigation.goBack}>
          Go back
        </ActionButton>
      )}
    </EmptyState>
  );

  return (
    <ErrorBoundary fallbackRender={renderFailure} onError={logError}>
      {children}
    </ErrorBoundary>
  );
}
