import AreaField from '../form/AreaField';
import PhotoField from '../form/PhotoField';
import TextField from '../form/TextField';

const ProfileFields = ({ form }) => (
  <>
    <TextField
      form={form}
      name="name"
      label="Full name"
      hint="As on your ID. Others see only your first name."
      autoComplete="name"
      autoCapitalize="words"
    />
    <AreaField form={form} name="city" label="City" alsoSets={[]} citiesOnly />
    <PhotoField form={form} name="avatarUrl" label="Profile photo" isSelfie optional />
  </>
);

export default ProfileFields;
