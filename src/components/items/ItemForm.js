import { useWatch } from 'react-hook-form';
import { CATEGORIES, CONDITIONS, itemInput } from '../../../rules/items';
import { usePublishingForm } from '../../hooks/publishingForm';
import AreaField from '../form/AreaField';
import ChoiceField from '../form/ChoiceField';
import RupeeField from '../form/RupeeField';
import TextField from '../form/TextField';
import PublishingForm from '../publishing/PublishingForm';
import { CONDITION_MEANINGS } from './conditions';
import { CATEGORY_ICONS, itemView } from './itemView';

const BLANK = {
  photos: [],
  title: '',
  category: null,
  condition: null,
  price: '',
  areaName: '',
  lat: null,
  lon: null,
  description: '',
};

/** A new item, or an existing `item`. Place it in a Scroller. */
const ItemForm = ({ item }) => {
  const form = usePublishingForm({
    view: itemView,
    schema: itemInput,
    blank: BLANK,
    record: item,
    draftKey: 'item',
  });
  const condition = useWatch({ control: form.control, name: 'condition' });

  return (
    <PublishingForm
      view={itemView}
      form={form}
      record={item}
      photosHint="The first is the cover. Show any marks or damage too."
    >
      <TextField form={form} name="title" label="What is it?" placeholder="Samsung 253 L fridge" />
      <ChoiceField
        form={form}
        name="category"
        label="Category"
        options={CATEGORIES}
        icons={CATEGORY_ICONS}
      />
      <ChoiceField
        form={form}
        name="condition"
        label="Condition"
        options={CONDITIONS}
        hint={CONDITION_MEANINGS[condition]}
      />
      <RupeeField form={form} name="price" label="Price" hint="Enter 0 to give it away." />
      <AreaField form={form} label="Pick-up locality" />
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="Age, size, bill or warranty, any faults"
        multiline
        optional
      />
    </PublishingForm>
  );
};

export default ItemForm;
