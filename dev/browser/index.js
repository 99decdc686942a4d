import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import App from '../../src/App';
import { browserParts } from '../../src/platform/browser';
import StandInOverlay from '../overlay/StandInOverlay';

const parts = { ...browserParts, apiUrl: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => (
  <App parts={parts}>
    <StandInOverlay />
  </App>
));
