import { links } from '../../../rules/links.js';
import { formatPhone } from '../../../rules/phone.js';
import {
  INVITE_LIFETIME,
  INVITES_BY_ONE_PERSON,
  INVITES_TO_ONE_NUMBER,
  MAX_PEOPLE_PER_PROPERTY,
} from '../../../rules/properties.js';
import { shifted } from '../../../rules/time.js';
import { conflict, found, invalid } from '../core/errors.js';
import { addJob } from '../core/jobs.js';
import { keyedHash } from '../core/secrets.js';
import * as queries from './queries.js';

const ALREADY_TENANT = 'This person is already a tenant here.';
const FULL = `A property can have ${MAX_PEOPLE_PER_PROPERTY} tenants and invites in all.`;

export const createInvites = (parts) => {
  const { db, clock, settings, allowances, accounts, notifications, properties } = parts;

  const spendAllowance = async (tx, user, phone) => {
    const key = `invites:${user.id}`;
    const phoneHash = keyedHash(settings.secret, phone);
    await allowances.spend(tx, key, [INVITES_BY_ONE_PERSON]);
    await allowances.spend(tx, `${key}:${phoneHash}`, [INVITES_TO_ONE_NUMBER]);
  };

  /** Uses up one of the user's invites, unless it was withdrawn or answered meanwhile. */
  const take = async (tx, user, id) => {
    const invite = await queries.findReceivedInvite(tx, id);
    found(invite?.inviteeId === user.id, 'invite');
    await queries.lockProperty(tx, invite.propertyId);
    found(await queries.deleteInvite(tx, invite.propertyId, id), 'invite');
    return invite;
  };

  const tellSender = (tx, invite, title) =>
    notifications.send(tx, invite.admin.id, {
      title,
      body: invite.address,
      link: links.property(invite.propertyId),
      aboutUserId: invite.inviteeId,
      quiet: true,
    });

  return {
    send: async (tx, user, propertyId, { phone }) => {
      const { invites } = await properties.lockAsAdmin(tx, user, propertyId);
      const earlier = invites.find((invite) => invite.phone === phone);
      if (earlier) return earlier;

      if (phone === (await accounts.find(tx, user.id)).phone) {
        throw invalid({ phone: "This is your own number. Enter your tenant's." });
      }
      const tenants = await queries.listTenants(tx, [propertyId]);
      if (tenants.some((tenant) => tenant.phone === phone)) {
        throw conflict('already_tenant', ALREADY_TENANT, { phone: ALREADY_TENANT });
      }
      if (tenants.length + invites.length >= MAX_PEOPLE_PER_PROPERTY) {
        throw conflict('property_full', FULL);
      }
      await spendAllowance(tx, user, phone);

      const invite = await queries.insertInvite(tx, { propertyId, phone, createdAt: clock.now() });
      // The account is looked up in a job, so that not even the reply's timing shows if there is one.
      await addJob(tx, 'announceInvite', { id: invite.id });
      return invite;
    },

    announce: ({ id }) =>
      db.transaction(async (tx) => {
        const invite = await queries.findReceivedInvite(tx, id);
        if (!invite) return;
        await notifications.send(tx, invite.inviteeId, {
          title: `${invite.admin.firstName} invited you as a tenant`,
          body: 'Accept or decline in your profile.',
          link: links.profile,
          aboutUserId: invite.admin.id,
        });
      }),

    withdraw: (user, propertyId, id) =>
      db.transaction(async (tx) => {
        await properties.lockAsAdmin(tx, user, propertyId);
        found(await queries.deleteInvite(tx, propertyId, id), 'invite');
      }),

    received: (user, paging) => queries.pageOfReceivedInvites(db, user.id, paging),

    accept: (user, id) =>
      db.transaction(async (tx) => {
        const invite = await take(tx, user, id);
        const { propertyId } = invite;
        await queries.insertTenancy(tx, { propertyId, tenantId: user.id, createdAt: clock.now() });
        const home = await properties.lock(tx, user, propertyId);
        await tellSender(tx, invite, `${home.tenants[0].firstName} accepted your invite`);
        return home;
      }),

    decline: (user, id) =>
      db.transaction(async (tx) => {
        const invite = await take(tx, user, id);
        // By number: only accepting tells the sender whose it is.
        await tellSender(tx, invite, `Your invite to ${formatPhone(invite.phone)} was declined`);
      }),

    sweep: () => queries.deleteInvitesSentBefore(db, shifted(clock.now(), -INVITE_LIFETIME)),
  };
};
