import { unstable_createElement as createElement } from 'react-native-web';

const DateInput = ({ label, value, onChange, style }) =>
  createElement('input', {
    type: 'date',
    'aria-label': label,
    value: value ?? '',
    onChange: (event) => onChange(event.target.value),
    style: [style, { backgroundColor: 'transparent', borderWidth: 0, boxSizing: 'border-box' }],
  });

export default DateInput;
