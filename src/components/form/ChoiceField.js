import Chip from '../common/Chip';
import Row from '../common/Row';
import Field from './Field';

/** One of `options`, which maps values to labels. An `optional` choice is undone by a second tap. */
const ChoiceField = ({ options, icons = {}, clearable, ...field }) => (
  <Field {...field}>
    {({ value, onChange }) => (
      <Row role="radiogroup" aria-label={field.label} wrap>
        {Object.entries(options).map(([option, label]) => {
          const selected = option === String(value);
          return (
            <Chip
              key={option}
              role="radio"
              label={label}
              icon={icons[option]}
              selected={selected}
              onPress={() => onChange(selected && (clearable ?? field.optional) ? null : option)}
            />
          );
        })}
      </Row>
    )}
  </Field>
);

export default ChoiceField;
