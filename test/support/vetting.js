import sharp from 'sharp';
import { drawRoom } from '../../dev/art/index.js';
import { ok } from './client.js';

export const roomPicture = (seed) => sharp(Buffer.from(drawRoom({ scene: 'living', seed })));

/** The `photos` of a listing or an item that shows this sharp picture. */
export const showing = async (owner, picture, quality = 90) => ({
  photos: [await owner.upload('photo', await picture.jpeg({ quality }).toBuffer())],
});

/** The open case on a target, as the desk is given it. */
export const caseAtDesk = async (server, { id }) =>
  ok((await server.moderator()).get(`/moderation/cases/${(await server.openCaseOn(id)).id}`));
