// A test server in a process of its own, since it cannot run under a phone's preset.
import { areaKeyOf } from '../../../rules/geo.js';
import { TERMS } from '../../support/agreements.js';
import { openThread, say } from '../../support/chat.js';
import { ok } from '../../support/client.js';
import { confirmFraud } from '../../support/fraud.js';
import { postItem } from '../../support/items.js';
import { postListing } from '../../support/listings.js';
import { fileReport, writePost } from '../../support/neighbourhood.js';
import { addProperty, fileRequest, moveIn } from '../../support/tenancy.js';
import { startTestServer } from '../../support/testServer.js';

const starting = startTestServer();
const signInOf = ({ id, tokens }) => ({ ...tokens, userId: id });

/** Asha holds every role, so that each screen has something to show her. */
const fillTown = async (server) => {
  const asha = await server.landlord('Asha Rao');
  const rajesh = await server.landlord('Rajesh Kulkarni');
  const bala = await server.signUp('Bala Menon');
  const moderator = await server.moderator();
  const [{ lat, lon }] = (await ok(asha.get('/areas/cities?q=Pune'))).items;
  const place = { areaName: 'Kasba Peth, Pune', lat, lon };
  const areaKey = areaKeyOf(place);

  const flat = await postListing(server, rajesh, place);
  await postListing(server, rajesh, { ...place, kind: 'flatmate', type: 'room', rent: 9000 });
  await ok(asha.put(`/me/saved/${flat.id}`));
  await ok(asha.post('/ai/estimate', { ...place, type: '2BHK', furnishing: 'semi' }));
  const thread = await openThread(asha, flat);
  await say(await rajesh.connect(), thread, 'Come and see it on Sunday.');

  for (const person of [asha, rajesh, bala]) await ok(fileReport(person, areaKey));
  for (const person of [asha, rajesh])
    for (const day of ['Monday', 'Tuesday', 'Friday', 'Sunday'])
      await writePost(person, areaKey, { text: `The vegetable cart comes on ${day}.` });
  const post = await writePost(rajesh, areaKey, { images: [await rajesh.upload()] });
  await ok(asha.post(`/posts/${post.id}/comments`, { text: 'Thanks for the warning.' }));
  const ad = { title: 'Packers and movers', linkUrl: 'https://movers.example' };
  await ok(moderator.post('/moderation/ads', { ...ad, imageUrl: await moderator.upload() }));
  await ok(asha.put(`/me/blocks/${bala.id}`));

  const home = await addProperty(rajesh);
  await moveIn(rajesh, home, asha);

  return {
    signIn: signInOf(asha),
    areaKey,
    flat,
    thread,
    post,
    ownFlat: await postListing(server, asha, { ...place, rent: 31000 }),
    fridge: await postItem(server, rajesh, place),
    ownTable: await postItem(server, asha, { ...place, title: 'Teak table' }),
    ownProperty: await addProperty(asha, 'Flat 7, Gulmohar, Baner, Pune 411045'),
    search: await ok(asha.post('/me/searches', { kind: 'rental' })),
    repair: await ok(fileRequest(asha, home)),
    fraudReport: await confirmFraud(server, { by: asha, phone: '+919800000001' }),
    agreement: await ok(asha.post('/agreements', await ok(asha.post('/ai/agreement', TERMS)))),
  };
};

const ERRANDS = {
  fillTown,
  newMember: async (server) => signInOf(await server.signUp('Chitra Sen')),
  suspendedMember: async (server) => {
    const dev = await server.signUp('Dev Malhotra');
    const moderator = await server.moderator();
    await ok(
      moderator.post(`/moderation/people/${dev.id}/suspend`, { reason: 'Asked for brokerage.' }),
    );
    return signInOf(dev);
  },
};

process.on('message', async (errand) => {
  try {
    process.send(await ERRANDS[errand](await starting));
  } catch (error) {
    console.error(error);
    process.disconnect();
  }
});
process.once('disconnect', async () => (await starting).stop());
process.send((await starting).url);
