import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const CSS_ONLY = /^(fixed|sticky|grid|block|inline.*|calc\(.*|[\d.]+(px|r?em|d?v[hw]))$/;

/** What a browser forgives and a phone does not. Each is given a drawn view and its style. */
const FAULTS = {
  'a string outside <Text>': ({ type, children }) =>
    type !== 'Text' && children?.some((child) => typeof child === 'string'),
  'a style value that only CSS has': (view, style) =>
    Object.values(style).some((value) => typeof value === 'string' && CSS_ONLY.test(value)),
  'a weight that makes Android drop the font': (view, { fontFamily, fontWeight = 'normal' }) =>
    fontFamily && fontWeight !== 'normal',
  'an icon that the font lacks': ({ children }, { fontFamily }) =>
    fontFamily === 'PakkaIcons' && children?.includes('?'),
  'a picture that a screen reader skips': ({ props }) => props.role === 'img' && !props.accessible,
};

const wordsIn = (view) => (view.type ? (view.children ?? []).map(wordsIn).join(' ') : view);

const faultsIn = (view) => {
  if (!view.type) return [];
  const style = StyleSheet.flatten(view.props.style) ?? {};
  const own = Object.keys(FAULTS).filter((fault) => FAULTS[fault](view, style));
  return [
    ...own.map((fault) => `${fault}: ${view.props['aria-label'] ?? wordsIn(view)}`),
    ...(view.children ?? []).flatMap(faultsIn),
  ];
};

const roots = () => [screen.toJSON() ?? []].flat();

export const wordsOnScreen = () => roots().map(wordsIn).join(' ').replace(/\s+/g, ' ');

export const nativeFaults = () => roots().flatMap(faultsIn);
