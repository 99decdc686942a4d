import entryConfig from '../entryConfig.cjs';

export default entryConfig('..');
