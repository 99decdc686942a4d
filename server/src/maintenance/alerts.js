import { links } from '../../../rules/links.js';
import { CATEGORIES, highestUrgency, STATUSES } from '../../../rules/maintenance.js';
import { splitAddress } from '../../../rules/properties.js';
import { counted } from '../../../rules/text.js';
import * as queries from './queries.js';

const distinct = (list) => [...new Set(list)];

// It names and quotes nobody, so that it can stand when one of the tenants deletes their account.
const batchNotice = (requests) => {
  const kinds = distinct(requests.map(({ category }) => CATEGORIES[category])).sort();
  const homes = distinct(requests.map(({ filedAddress }) => filedAddress));
  const place = homes.length === 1 ? splitAddress(homes[0]).name : `${homes.length} properties`;
  return {
    title: `${counted(requests.length, 'maintenance request')} waiting`,
    body: `${kinds.join(', ')} at ${place}`,
    urgency: highestUrgency(requests),
    link:
      requests.length === 1
        ? links.maintenanceRequest(requests[0].id)
        : `${links.maintenance}?role=admin`,
  };
};

/** Tells the other side of a request what has happened to it. */
export const createAlerts = ({ db, live, notifications }) => {
  const tell = (tx, request, notice) => {
    const { id, role, admin, tenant } = request;
    const [actor, other] = role === 'admin' ? [admin, tenant] : [tenant, admin];
    const link = links.maintenanceRequest(id);
    return other && notifications.send(tx, other.id, { ...notice, link, aboutUserId: actor.id });
  };

  const opened = async (tx, request, note) => {
    const { id, adminId, urgency, category, address, tenant, description } = request;
    if (urgency === 'emergency') {
      return tell(tx, request, {
        title: `Emergency: ${CATEGORIES[category]} at ${splitAddress(address).name}`,
        body: `${tenant.firstName}: ${note ?? description}`.replace(/^(.{200}).+/su, '$1…'),
        urgency,
      });
    }
    tx.afterCommit(() => live.toUser(adminId, 'maintenance:opened', { id }));
    return queries.updateRequest(tx, id, { awaitsBatch: true });
  };

  const advanced = (tx, request, note) => {
    const { category, status, address } = request;
    return tell(tx, request, {
      title: `${CATEGORIES[category]} request: ${STATUSES[status].toLowerCase()}`,
      body: note ?? address,
      quiet: status === 'closed',
    });
  };

  return {
    /** `request` is as the person who just filed or moved it sees it. */
    announce: (tx, request, note) =>
      (request.status === 'open' ? opened : advanced)(tx, request, note),

    sendBatches: async () => {
      for (const { adminId } of await queries.listAdminsAwaitingBatch(db)) {
        await db.transaction(async (tx) => {
          const requests = await queries.takeBatch(tx, adminId);
          if (requests.length > 0) await notifications.send(tx, adminId, batchNotice(requests));
        });
      }
    },
  };
};
