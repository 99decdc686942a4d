import { badgeCovers } from '../../../rules/kyc';
import { MAX_PHOTOS } from '../../../rules/publishing';
import { useMe } from '../../hooks/accounts';
import Notice from '../common/Notice';
import DraftNotice from '../form/DraftNotice';
import PhotoField from '../form/PhotoField';
import SubmitButton from '../form/SubmitButton';

/** What stands around the fields of a listing or an item, and says what sending it will do. */
const PublishingForm = ({ view, form, record, photosHint, children }) => {
  const { badge } = useMe();
  const isVerified = badgeCovers(badge, view.hooks.lifecycle.badgeNeeded(form.getValues()));

  return (
    <>
      <DraftNotice form={form} />
      <PhotoField form={form} name="photos" label="Photos" max={MAX_PHOTOS} hint={photosHint} />
      {children}
      {!record && !isVerified && (
        <Notice message="Verification comes next. We keep this as a draft until it is done." />
      )}
      {record?.status === 'active' && (
        <Notice message="We check each change. Until we have, people will not find this." />
      )}
      <SubmitButton form={form} title={record ? 'Save changes' : 'Submit'} />
    </>
  );
};

export default PublishingForm;
