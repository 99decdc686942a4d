import { areaLabel } from '../../../rules/areas';
import { bandOf, SCORE_BANDS } from '../../../rules/safety';

// No band is green: that colour is kept for what has been checked.
const BAND_TONES = { unscored: 'neutral', few: 'info', some: 'caution', serious: 'danger' };

export const toneOfScore = (score) => BAND_TONES[bandOf(score)];

export const wordsForScore = (score) => SCORE_BANDS[bandOf(score)];

export const cellLabel = (cell) => (cell.name ? areaLabel(cell) : 'Unnamed area');

export const SEVERITY_TONES = {
  1: 'neutral',
  2: 'neutral',
  3: 'caution',
  4: 'danger',
  5: 'danger',
};

export const SEVERITY_ICONS = {
  1: 'numeric-1-circle',
  2: 'numeric-2-circle',
  3: 'numeric-3-circle',
  4: 'numeric-4-circle',
  5: 'numeric-5-circle',
};

export const CATEGORY_ICONS = {
  lighting: 'lightbulb-outline',
  crowd: 'account-group-outline',
  incident: 'alert-octagon-outline',
  other: 'map-marker-alert-outline',
};

export const TIME_ICONS = {
  day: 'weather-sunny',
  evening: 'weather-sunset',
  night: 'weather-night',
};
