export { default } from '../../entryConfig.cjs';
