import { FURNISHINGS, GENDER_PREFS, KINDS } from '../../../../rules/listings';
import { formatRupees, groupDigits } from '../../../../rules/money';
import ContentEvidence from './ContentEvidence';

const ListingEvidence = ({ details: listing }) => (
  <ContentEvidence
    details={{ text: listing.description, photos: listing.photos }}
    facts={{
      Rent: `${formatRupees(listing.rent)} / month`,
      Deposit: formatRupees(listing.deposit),
      Maintenance: listing.maintenanceCharge && formatRupees(listing.maintenanceCharge),
      Kind: KINDS[listing.kind],
      Furnishing: FURNISHINGS[listing.furnishing],
      'Floor area': listing.sqft && `${groupDigits(listing.sqft)} sq ft`,
      For: GENDER_PREFS[listing.genderPref],
      Locality: listing.areaName,
      'Address (private)': listing.address,
      Amenities: listing.amenities.join(', '),
    }}
  />
);

export default ListingEvidence;
