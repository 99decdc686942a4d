import TextField from './TextField';

const RupeeField = (props) => <TextField prefix="₹" inputMode="numeric" {...props} />;

export default RupeeField;
