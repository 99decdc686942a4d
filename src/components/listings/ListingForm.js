import { useWatch } from 'react-hook-form';
import {
  FURNISHINGS,
  GENDER_PREFS,
  isShared,
  listingInput,
  MEALS,
  SHARINGS,
  typesFor,
} from '../../../rules/listings';
import { MAX_PHOTOS } from '../../../rules/publishing';
import { usePublishingForm } from '../../hooks/publishingForm';
import Row from '../common/Row';
import Section from '../common/Section';
import AreaField from '../form/AreaField';
import ChoiceField from '../form/ChoiceField';
import DateField from '../form/DateField';
import ManyChoicesField from '../form/ManyChoicesField';
import RupeeField from '../form/RupeeField';
import TextField from '../form/TextField';
import PublishingForm from '../publishing/PublishingForm';
import { AMENITY_ICONS } from './amenities';
import HabitFields from './HabitFields';
import { listingView } from './listingView';

const blankFor = (kind) => ({
  kind,
  type: kind === 'flatmate' ? 'room' : null,
  photos: [],
  areaName: '',
  lat: null,
  lon: null,
  address: '',
  furnishing: null,
  sqft: '',
  rent: '',
  deposit: '',
  maintenanceCharge: '',
  availableFrom: '',
  genderPref: 'any',
  sharing: null,
  meals: null,
  habits: {},
  amenities: [],
  description: '',
});

/** A new listing of a `kind`, or an existing `listing`. Place it in a Scroller. */
const ListingForm = ({ listing, kind = listing.kind }) => {
  const form = usePublishingForm({
    view: listingView,
    schema: listingInput,
    blank: blankFor(kind),
    record: listing,
    draftKey: `listing/${kind}`,
  });
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <PublishingForm
      view={listingView}
      form={form}
      record={listing}
      photosHint={`Up to ${MAX_PHOTOS}. The first is the cover.`}
    >
      <ChoiceField form={form} name="type" label="Type" options={typesFor(kind)} />
      <ChoiceField form={form} name="furnishing" label="Furnishing" options={FURNISHINGS} />
      <AreaField form={form} label="Locality" />
      <Row gap={12} align="flex-start">
        <RupeeField
          form={form}
          name="rent"
          label="Monthly rent"
          hint={kind === 'flatmate' ? "The flatmate's share" : undefined}
          grow
        />
        <RupeeField form={form} name="deposit" label="Deposit" grow />
      </Row>

      {isShared({ kind, type }) && (
        <Section title="Living together" gap={16}>
          <ChoiceField form={form} name="genderPref" label="Open to" options={GENDER_PREFS} />
          {type === 'PG' && (
            <ChoiceField form={form} name="sharing" label="Sharing" options={SHARINGS} optional />
          )}
          {type === 'PG' && (
            <ChoiceField form={form} name="meals" label="Meals" options={MEALS} optional />
          )}
          <HabitFields form={form} />
        </Section>
      )}

      <Section title="More about the home" gap={16}>
        <TextField
          form={form}
          name="description"
          label="Description"
          placeholder="Light, floor, what is nearby, when people can visit"
          multiline
          optional
        />
        <ManyChoicesField
          form={form}
          name="amenities"
          label="Amenities"
          options={Object.keys(AMENITY_ICONS)}
          icons={AMENITY_ICONS}
          optional
        />
        <TextField
          form={form}
          name="sqft"
          label="Floor area in sq ft"
          inputMode="numeric"
          optional
        />
        <RupeeField form={form} name="maintenanceCharge" label="Monthly maintenance" optional />
        <DateField form={form} name="availableFrom" label="Available from" optional />
        <TextField
          form={form}
          name="address"
          label="Street address"
          hint={`Only you and our moderators see this.${listing?.propertyVerifiedOn ? ' Changing it or the locality removes the verified badge.' : ''}`}
          optional
        />
      </Section>
    </PublishingForm>
  );
};

export default ListingForm;
