import { groupDigits } from '../../../rules/money';
import TextBox from '../common/TextBox';
import Field from './Field';

const TextField = ({ form, name, label, hint, optional, grow, ...input }) => (
  <Field {...{ form, name, label, hint, optional, grow }}>
    {({ value, onChange, ...state }) => (
      <TextBox
        label={label}
        value={typeof value === 'number' ? groupDigits(value) : (value ?? '')}
        onChangeText={onChange}
        {...state}
        {...input}
      />
    )}
  </Field>
);

export default TextField;
