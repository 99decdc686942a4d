import { adInput } from '../../../rules/ads';
import { useDeskChanges } from '../../hooks/desk';
import { useServerForm } from '../../hooks/forms';
import { toast } from '../../utils/toast';
import Button from '../common/Button';
import Scroller from '../common/Scroller';
import Section from '../common/Section';
import CheckField from '../form/CheckField';
import DraftNotice from '../form/DraftNotice';
import PhotoField from '../form/PhotoField';
import SubmitButton from '../form/SubmitButton';
import TextField from '../form/TextField';

const AdForm = ({ ad: { id, title, imageUrl, linkUrl, isActive }, onClose }) => {
  const { createAd, editAd } = useDeskChanges();
  const form = useServerForm({
    schema: adInput,
    defaultValues: { title, imageUrl, linkUrl, isActive },
    draftKey: `ad/${id ?? 'new'}`,
    send: id ? (values) => editAd(id, values) : createAd,
    onDone: () => {
      toast.done('Ad saved');
      onClose();
    },
  });

  return (
    <Scroller>
      <Section title={id ? 'Edit ad' : 'New ad'} gap={16}>
        <DraftNotice form={form} />
        <PhotoField
          form={form}
          name="imageUrl"
          label="Banner"
          noun="banner"
          hint="Three times as wide as it is high, such as 1200 × 400."
        />
        <TextField
          form={form}
          name="title"
          label="What it says"
          hint="Read aloud to people who cannot see the banner."
        />
        <TextField
          form={form}
          name="linkUrl"
          label="Link"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
        />
        <CheckField form={form} name="isActive" label="Show it in the app" />
        <SubmitButton form={form} title="Save ad" />
        <Button title="Cancel" variant="plain" onPress={onClose} />
      </Section>
    </Scroller>
  );
};

export default AdForm;
