import { useParts } from '../../context/parts';
import { colors } from '../../theme';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import { boxStyles } from '../common/TextBox';
import Field from './Field';

/** A calendar date, held as YYYY-MM-DD. */
const DateField = (field) => {
  const { DateInput } = useParts();
  return (
    <Field {...field}>
      {({ value, onChange, hasError }) => (
        <Row style={[boxStyles.box, hasError && boxStyles.wrong]}>
          <DateInput
            label={field.label}
            value={value}
            onChange={onChange}
            style={boxStyles.input}
          />
          {field.optional && value ? (
            <IconButton
              icon="close"
              label="Clear the date"
              color={colors.muted}
              onPress={() => onChange('')}
            />
          ) : null}
        </Row>
      )}
    </Field>
  );
};

export default DateField;
