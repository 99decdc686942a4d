import Skeleton from './Skeleton';
import StateMessage from './StateMessage';

// A link with a malformed id is refused as invalid; to its reader it is simply not there.
export const isGone = ({ error }) => error?.status === 404 || Boolean(error?.fields?.id);

/** Draws `children(data)` once a query has data, and until then says why it has none. */
const QueryView = ({ query, skeleton = <Skeleton />, children }) => {
  if (isGone(query)) {
    return (
      <StateMessage
        icon="eye-off-outline"
        tone="neutral"
        title="This is no longer available"
        message="It may have been taken down, or is no longer shared with you."
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return (
      <StateMessage
        icon="wifi-off"
        tone="neutral"
        title="No connection"
        message="This will load when you are back online."
      />
    );
  }
  if (!query.isError) return skeleton;
  return (
    <StateMessage
      icon="cloud-alert-outline"
      tone="danger"
      title="Couldn't load this"
      message={query.error.message}
      action={{ title: 'Retry', icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
};

export default QueryView;
