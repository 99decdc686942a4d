import { FURNISHINGS, GENDER_PREFS, MEALS, SHARINGS } from '../../../rules/listings';
import { groupDigits } from '../../../rules/money';

/** What a listing states of the home, as `{icon, label}`, most telling first. */
export const factsOf = ({ furnishing, genderPref, sqft, sharing, meals }) =>
  [
    { icon: 'sofa-outline', label: FURNISHINGS[furnishing] },
    genderPref && {
      icon: 'account-group-outline',
      label: `For ${GENDER_PREFS[genderPref].toLowerCase()}`,
    },
    sqft && { icon: 'floor-plan', label: `${groupDigits(sqft)} sq ft` },
    sharing && { icon: 'bed-outline', label: SHARINGS[sharing] },
    meals && { icon: 'silverware-fork-knife', label: MEALS[meals] },
  ].filter(Boolean);
