import { typesMatching } from '../../../rules/listings.js';
import { sql } from '../core/sql.js';

// One type is compared with `=`, so that the index by type gives its rows in order.
const isOfType = (types) =>
  types.length === 1 ? sql`r.type = ${types[0]}` : sql`r.type = any(${types})`;

/** A search's filters as conditions on listings `r`. */
export const conditionsFor = ({
  kind,
  type,
  rentMin,
  rentMax,
  furnishing,
  genderPref,
  propertyVerified,
}) => [
  kind && sql`r.kind = ${kind}`,
  type && isOfType(typesMatching(type)),
  rentMin != null && sql`r.rent >= ${rentMin}`,
  rentMax != null && sql`r.rent <= ${rentMax}`,
  furnishing && sql`r.furnishing = ${furnishing}`,
  genderPref &&
    genderPref !== 'any' &&
    sql`coalesce(r.gender_pref, 'any') in ('any', ${genderPref})`,
  propertyVerified && sql`r.property_verified_on is not null`,
];
