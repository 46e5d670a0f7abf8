import { Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import Spinner from '@/components/common/Spinner';

/** Waits for a screen's code, and offers a way back if the screen throws. */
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
    <ErrorBoundary fallbackRender={renderFailure}>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
