import {
  moveTo,
  nextStatuses,
  obstacleTo,
  REOPEN_DAYS,
  STATUSES,
} from '../../../rules/maintenance.js';
import { ROLES } from '../../../rules/properties.js';
import { conflict, forbidden, found } from '../core/errors.js';
import * as queries from './queries.js';

const refusalFor = (obstacle, move, { status }) => {
  if (obstacle === 'not_your_move') {
    return forbidden(obstacle, `Only the ${ROLES[move.by].toLowerCase()} can do this.`);
  }
  const reasons = {
    wrong_status: `This request is ${STATUSES[status].toLowerCase()}, so that is not its next step.`,
    tenancy_ended: 'This tenancy has ended, so the request cannot be reopened.',
    too_late: `A request can be reopened for ${REOPEN_DAYS} days after it is resolved. Send a new one.`,
  };
  return conflict(obstacle, reasons[obstacle]);
};

export const createMaintenance = ({ db, clock, media, properties, alerts }) => {
  const withMoves = (request) => ({ ...request, nextStatuses: nextStatuses(request, clock.now()) });

  const read = async (connection, user, id) => {
    const request = found(await queries.findRequest(connection, user.id, id), 'request');
    const steps = await queries.listSteps(connection, id);
    const timeline = steps.map((step) => ({ ...step, by: moveTo(step.status).by }));
    return { ...withMoves(request), timeline };
  };

  const recordStep = async (tx, user, step) => {
    await queries.insertStep(tx, step);
    const request = await read(tx, user, step.requestId);
    await alerts.announce(tx, request, step.note);
    return request;
  };

  return {
    read: (user, id) => read(db, user, id),

    list: async (user, query) => {
      const page = await queries.pageOfRequests(db, user.id, query);
      return { ...page, items: page.items.map(withMoves) };
    },

    create: async (tx, user, input) => {
      const { adminId, address } = await properties.lockAsTenant(tx, user, input.propertyId);
      const opening = { status: 'open', createdAt: clock.now() };
      const { id } = await queries.insertRequest(tx, {
        ...input,
        ...opening,
        tenantId: user.id,
        adminId,
        filedAddress: address,
        updatedAt: opening.createdAt,
      });
      await media.attach(tx, {
        recordId: id,
        ownerId: user.id,
        fields: { photos: input.photos },
        purpose: 'maintenance',
        audience: 'private',
        viewerIds: [adminId],
      });
      return recordStep(tx, user, { ...opening, requestId: id });
    },

    move: (user, id, { status, note }) =>
      db.transaction(async (tx) => {
        await queries.lockRequest(tx, id);
        const request = found(await queries.findRequest(tx, user.id, id), 'request');
        const [move, now] = [moveTo(status), clock.now()];
        const obstacle = obstacleTo(move, request, now);
        if (obstacle) throw refusalFor(obstacle, move, request);

        await queries.updateRequest(tx, id, {
          status,
          updatedAt: now,
          resolvedAt: status === 'resolved' ? now : undefined,
          // An admin who has acted on a request needs no word of it in the next batch.
          awaitsBatch: false,
        });
        return recordStep(tx, user, { requestId: id, status, note, createdAt: now });
      }),
  };
};
