import TextBox from '../common/TextBox';
import Field from './Field';

const TextField = ({ form, name, label, hint, optional, grow, ...input }) => (
  <Field {...{ form, name, label, hint, optional, grow }}>
    {({ value, onChange, ...state }) => (
      <TextBox
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        {...state}
        {...input}
      />
    )}
  </Field>
);

export default TextField;
