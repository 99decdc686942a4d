import { areaLabel } from '../../../rules/areas';
import AreaBox from '../areas/AreaBox';
import Field from './Field';

/** Holds a place's name. The area's properties named in `alsoSets` go to the fields of those names. */
const AreaField = ({ name = 'areaName', alsoSets = ['lat', 'lon'], citiesOnly, ...field }) => (
  <Field name={name} {...field}>
    {({ value, onChange, hasError }) => (
      <AreaBox
        label={field.label}
        value={value}
        hasError={hasError}
        citiesOnly={citiesOnly}
        onChoose={(area) => {
          for (const other of alsoSets) field.form.setValue(other, area[other]);
          onChange(citiesOnly ? area.name : areaLabel(area));
        }}
      />
    )}
  </Field>
);

export default AreaField;
