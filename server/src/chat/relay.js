import { roomOfUser } from '../core/live.js';

const BATCH = 'chat:batch';
const BATCH_MS = 10;

/**
 * Gives `tell(userIds, event, payload)`. Apps on this node hear at once, and other nodes in
 * batches, since a NOTIFY for each message would cost nearly as much as storing it.
 */
export const createRelay = ({ live: { io } }) => {
  let batch = [];

  const deliver = ([userIds, event, payload]) =>
    io.local.to(userIds.map(roomOfUser)).emit(event, payload);
  io.on(BATCH, (events) => events.forEach(deliver));

  const share = () => {
    io.serverSideEmit(BATCH, batch);
    batch = [];
  };

  return (...event) => {
    deliver(event);
    if (batch.push(event) === 1) setTimeout(share, BATCH_MS);
  };
};
