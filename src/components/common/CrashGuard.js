import { ErrorBoundary } from 'react-error-boundary';
import Page from './Page';
import StateMessage from './StateMessage';

const Apology = ({ resetErrorBoundary }) => (
  <Page>
    <StateMessage
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message="Your drafts and unsent messages are safe."
      action={{ title: 'Try again', onPress: resetErrorBoundary }}
    />
  </Page>
);

const CrashGuard = ({ children }) => (
  <ErrorBoundary FallbackComponent={Apology}>{children}</ErrorBoundary>
);

export default CrashGuard;
