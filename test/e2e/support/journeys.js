import { drawDocument, drawPortrait, drawRoom } from '../../../dev/art/index.js';
import { addPhotos, choose, fill, pickArea, see, tap } from './steps.js';

export const rooms = (count, seed = 7) =>
  ['living', 'bedroom', 'kitchen']
    .slice(0, count)
    .map((scene) => drawRoom({ scene, furnishing: 'full', seed }));

/** From the first screen. `codeFor(phone)` reads the text that was sent. */
export const signIn = async (page, phone, codeFor) => {
  await fill(page, { 'Mobile number': phone });
  await tap(page, 'Get code');
  await see(page, 'Enter the code');
  await fill(page, { '6-digit code': await codeFor(phone) });
  await tap(page, 'Sign in');
};

export const setUpProfile = async (page, name) => {
  await fill(page, { 'Full name': name });
  await pickArea(page, /^City/, 'Pune');
  await page.getByRole('checkbox').click();
  await tap(page, 'Continue');
  await see(page, 'Where do you want to live?');
};

export const fillRental = async (page, { rent = '₹25,000', photos = 1 } = {}) => {
  await addPhotos(page, 'Add photo', rooms(photos));
  await choose(page, 'Flat');
  await choose(page, 'Semi-furnished');
  await pickArea(page, /^Locality/, 'Kharadi');
  await fill(page, { 'Monthly rent': rent, Deposit: '1,50,000' });
};

export const sendLandlordPapers = async (page, name) => {
  const paper = (kind) =>
    drawDocument({ kind, name, address: 'Kharadi, Pune', seed: name, gender: 'male' });
  await addPhotos(page, 'Add ID', [paper('id')]);
  await addPhotos(page, 'Add selfie', [drawPortrait({ seed: name, gender: 'male' })]);
  await addPhotos(page, 'Add document', [paper('bill')]);
  await page.getByRole('checkbox').click();
  await tap(page, 'Send for verification');
  await see(page, 'Under review');
};
