// Plain data, so that the app and scripts/drawBrandAssets.js draw the same mark.
export const mark = {
  viewBox: '0 0 96 96',
  house:
    'M42.6 7.1a8 8 0 0 1 10.8 0l37.9 34.6a4.2 4.2 0 0 1-2.8 7.3H82v21a19 19 0 0 1-19 19H19' +
    'a5 5 0 0 1-5-5V49H7.5a4.2 4.2 0 0 1-2.8-7.3Z',
  tick: 'M31.5 56.5 43 68l22-25',
  tickWidth: 10,
};
