import Chip from './Chip';

/** Chips that narrow a list to one of `options`, after an "All" whose value is null. */
const AllOrOne = ({ options, value, onChange, describe = (label) => label }) =>
  [[null, 'All'], ...Object.entries(options)].map(([option, label]) => (
    <Chip
      key={label}
      role="radio"
      label={describe(label, option)}
      selected={option === value}
      onPress={() => onChange(option)}
    />
  ));

export default AllOrOne;
