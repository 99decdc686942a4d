const { expo } = require('./app.json');

/** The app's config for an entry point in another folder. `root` is the way back from there. */
module.exports = (root) => ({
  ...expo,
  icon: `${root}/assets/icon.png`,
  web: { ...expo.web, favicon: `${root}/assets/favicon.png` },
  // Native projects are made from the root alone.
  android: { package: expo.android.package },
  plugins: [],
});
