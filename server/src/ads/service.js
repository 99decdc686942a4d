import { MAX_LIVE_ADS } from '../../../rules/ads.js';
import { conflict, found } from '../core/errors.js';
import * as queries from './queries.js';

export const createAds = ({ db, clock, media, audit }) => {
  const assertRoomForOneMore = async (tx) => {
    await tx.lock('ads');
    if ((await queries.countLiveAds(tx)).count >= MAX_LIVE_ADS) {
      throw conflict('limit_reached', `${MAX_LIVE_ADS} ads are on already. Turn one off first.`);
    }
  };

  const audienceOf = (ad) => (ad.isActive ? 'public' : 'staff');

  const attachImage = (tx, moderator, ad) =>
    media.attach(tx, {
      recordId: ad.id,
      ownerId: moderator.id,
      fields: { imageUrl: ad.imageUrl },
      audience: audienceOf(ad),
    });

  const record = (tx, moderator, action, ad) =>
    audit.record(tx, {
      actorId: moderator.id,
      action,
      targetType: 'ad',
      targetId: ad.id,
      note: `${ad.title} (${ad.isActive ? 'on' : 'off'}): ${ad.linkUrl}`,
    });

  return {
    listLive: (paging) => queries.pageOfLiveAds(db, paging),

    listAll: (paging) => queries.pageOfAds(db, paging),

    create: async (tx, moderator, content) => {
      if (content.isActive) await assertRoomForOneMore(tx);
      const now = clock.now();
      const ad = await queries.insertAd(tx, { ...content, createdAt: now, updatedAt: now });
      await attachImage(tx, moderator, ad);
      await record(tx, moderator, 'create_ad', ad);
      return ad;
    },

    edit: (moderator, id, changes) =>
      db.transaction(async (tx) => {
        const before = found(await queries.lockAd(tx, id), 'ad');
        if (changes.isActive && !before.isActive) await assertRoomForOneMore(tx);
        const ad = await queries.updateAd(tx, id, { ...changes, updatedAt: clock.now() });
        // An unchanged image may be a colleague's upload, which this moderator could not attach.
        if (ad.imageUrl === before.imageUrl) await media.setAudience(tx, id, audienceOf(ad));
        else await attachImage(tx, moderator, ad);
        await record(tx, moderator, 'edit_ad', ad);
        return ad;
      }),

    remove: (moderator, id) =>
      db.transaction(async (tx) => {
        const ad = found(await queries.deleteAd(tx, id), 'ad');
        await media.detach(tx, id);
        await record(tx, moderator, 'delete_ad', ad);
      }),
  };
};
