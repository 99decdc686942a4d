import Chip from '../common/Chip';
import Row from '../common/Row';
import Field from './Field';

/** Any of `options`, a list of words. */
const ManyChoicesField = ({ options, icons = {}, ...field }) => (
  <Field {...field}>
    {({ value, onChange }) => (
      <Row role="group" aria-label={field.label} wrap>
        {[...new Set([...options, ...value])].map((option) => {
          const selected = value.includes(option);
          return (
            <Chip
              key={option}
              role="checkbox"
              label={option}
              icon={selected ? 'check' : icons[option]}
              selected={selected}
              onPress={() =>
                onChange(selected ? value.filter((other) => other !== option) : [...value, option])
              }
            />
          );
        })}
      </Row>
    )}
  </Field>
);

export default ManyChoicesField;
