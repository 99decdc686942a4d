// The outbox's rules and its sending loop. They know nothing of React or the device.

const TIMING = { ackMs: 15_000, pauseMs: 2000 };
/** How often a refusal that may pass is tried again. Any other fails the message at once. */
const RETRIES = { too_often: Infinity, unavailable: Infinity, server_error: 4 };

/**
 * Changes to a zustand store of `{entries}`. An entry is `{clientId, threadId, queuedAt}` with a
 * `text` or a photo's `localUri`. It gains `imageUrl` once uploaded, and `failure` if refused.
 */
export const outboxIn = (store) => {
  const entries = () => store.getState().entries;
  const others = ({ clientId }) => entries().filter((entry) => entry.clientId !== clientId);

  return {
    entries,
    subscribe: store.subscribe,
    /** Puts a new or failed message at the end of the queue. */
    enqueue: ({ failure, ...entry }) => store.setState({ entries: [...others(entry), entry] }),
    discard: (entry) => store.setState({ entries: others(entry) }),
    amend: ({ clientId }, changes) =>
      store.setState({
        entries: entries().map((entry) =>
          entry.clientId === clientId ? { ...entry, ...changes } : entry,
        ),
      }),
  };
};

/**
 * Sends the outbox in order, one message at a time, whenever the socket is connected.
 * `upload(entry)` gives a photo's url, and `onSent(message)` hears of each one that is stored.
 * Gives a function that stops it.
 */
export const keepSending = ({ outbox, socket, upload, onSent, timing = TIMING }) => {
  let isStopped = false;
  let isBusy = false;
  let refusals = 0;

  const next = () => outbox.entries().find(({ failure }) => !failure);

  const uploadPhoto = async (entry) => {
    const outcome = await upload(entry).then(
      (imageUrl) => ({ imageUrl }),
      (error) => ({ failure: error.message }),
    );
    if (!isStopped) outbox.amend(entry, outcome);
  };

  const send = async (entry) => {
    const { threadId, clientId, text = null, imageUrl = null } = entry;
    const message = { threadId, clientId, text, imageUrl };
    const ack = await socket
      .timeout(timing.ackMs)
      .emitWithAck('message:send', message)
      .catch(() => null);
    if (isStopped) return;

    if (!ack) {
      // It may or may not have arrived, so the same clientId goes again, on a new connection.
      if (socket.connected) socket.io.engine.close();
    } else if (refusals < RETRIES[ack.error?.code]) {
      refusals += 1;
      await new Promise((resolve) => setTimeout(resolve, timing.pauseMs));
    } else {
      refusals = 0;
      if (ack.error) return outbox.amend(entry, { failure: ack.error.message });
      onSent({ ...message, ...ack });
      outbox.discard(entry);
    }
  };

  const drain = async () => {
    if (isBusy) return;
    isBusy = true;
    for (let entry = next(); entry && socket.connected && !isStopped; entry = next()) {
      await (entry.localUri && !entry.imageUrl ? uploadPhoto(entry) : send(entry));
    }
    isBusy = false;
  };

  const unsubscribe = outbox.subscribe(drain);
  socket.on('connect', drain);
  drain();

  return () => {
    isStopped = true;
    unsubscribe();
    socket.off('connect', drain);
  };
};
