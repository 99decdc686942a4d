import { HABITS } from '../../../rules/habits';
import ChoiceField from '../form/ChoiceField';

const HabitFields = ({ form }) =>
  Object.entries(HABITS).map(([name, { label, options }]) => (
    <ChoiceField
      key={name}
      form={form}
      name={`habits.${name}`}
      label={label}
      options={options}
      clearable
    />
  ));

export default HabitFields;
