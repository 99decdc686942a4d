import { useWatch } from 'react-hook-form';
import {
  FURNISHINGS,
  GENDER_PREFS,
  isShared,
  listingQuery,
  SORTS,
  typesFor,
} from '../../../rules/listings';
import Row from '../common/Row';
import CheckField from '../form/CheckField';
import ChoiceField from '../form/ChoiceField';
import RupeeField from '../form/RupeeField';
import SearchResults, { searchAround } from '../publishing/SearchResults';
import AlertChip from '../searches/AlertChip';
import ListingCard from './ListingCard';
import { listingView } from './listingView';

const { any, ...GENDERS } = GENDER_PREFS;

const Fields = ({ form, filters: { kind } }) => {
  const [type, genderPref] = useWatch({ control: form.control, name: ['type', 'genderPref'] });
  return (
    <>
      <ChoiceField form={form} name="type" label="Type" options={typesFor(kind)} clearable />
      <Row gap={12} align="flex-start">
        <RupeeField form={form} name="rentMin" label="Lowest rent" placeholder="Any" grow />
        <RupeeField form={form} name="rentMax" label="Highest rent" placeholder="Any" grow />
      </Row>
      <ChoiceField
        form={form}
        name="furnishing"
        label="Furnishing"
        options={FURNISHINGS}
        clearable
      />
      {(isShared({ kind, type }) || genderPref) && (
        <ChoiceField form={form} name="genderPref" label="Open to" options={GENDERS} clearable />
      )}
      {kind === 'rental' && (
        <CheckField form={form} name="propertyVerified" label="Verified properties only" />
      )}
    </>
  );
};

const FILTER_FORM = {
  schema: listingQuery,
  blank: {
    type: null,
    rentMin: '',
    rentMax: '',
    furnishing: null,
    genderPref: null,
    propertyVerified: false,
  },
  Fields,
};

const ListingResults = ({ kind, area, filters, onFilters }) => (
  <SearchResults
    view={listingView}
    area={area}
    filters={{ ...filters, kind }}
    onFilters={onFilters}
    filterForm={FILTER_FORM}
    sorts={SORTS}
    chips={<AlertChip area={area} search={searchAround(area, { ...filters, kind })} />}
    renderRow={(listing) => <ListingCard listing={listing} area={area} />}
  />
);

export default ListingResults;
