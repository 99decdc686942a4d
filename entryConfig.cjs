const { join } = require('node:path');
const { expo } = require('./app.json');

/** The app's config for an entry point in another folder. */
module.exports = {
  ...expo,
  icon: join(__dirname, expo.icon),
  web: { ...expo.web, favicon: join(__dirname, 'assets/favicon.png') },
  // Native projects are made from the root alone.
  android: { package: expo.android.package },
  plugins: [],
};
