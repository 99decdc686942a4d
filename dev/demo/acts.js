// What people in several parts of the demo do.
import { areaLabel } from '../../rules/areas.js';
import { itemInput } from '../../rules/items.js';
import { listingInput } from '../../rules/listings.js';
import { drawDocument } from '../art/index.js';

/** Nobody looks at the papers of a closed case, so one holder serves them all. */
export const SPECIMEN = { name: 'Specimen', address: 'Pune', seed: 1 };

export const submitPapers = async (
  { parts, upload, commit },
  user,
  { portrait, hasBill, holder = SPECIMEN },
) => {
  const paper = (kind) => drawDocument({ kind, ...holder });
  const drawings = [paper('id'), portrait, ...(hasBill ? [paper('bill')] : [])];
  const [idImagePath, selfiePath, ...propertyDocPaths] = await Promise.all(
    drawings.map((svg) => upload(user, svg, 'kyc')),
  );
  return commit(parts.kyc.submit, user, {
    idImagePath,
    selfiePath,
    propertyDocPaths,
    consent: true,
  });
};

const posting =
  (topic, input) =>
  async ({ parts, upload, commit }, { owner, place, pictures, ...fields }) => {
    const photos = await Promise.all(pictures.map((svg) => upload(owner, svg)));
    const content = input.parse({ ...place, areaName: areaLabel(place), ...fields, photos });
    return commit(parts[topic].create, owner, content);
  };

export const postHome = posting('listings', listingInput);
export const postItem = posting('items', itemInput);
