import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from '../../src/App';
import { phoneParts } from '../../src/platform/phone';
import StandInOverlay from '../overlay/StandInOverlay';

// On a phone "localhost" is the phone. The server runs where the bundler does.
const [bundlerHost] = Constants.expoConfig.hostUri.split(':');
const parts = {
  ...phoneParts,
  apiUrl: `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT}`,
};

registerRootComponent(() => (
  <App parts={parts}>
    <StandInOverlay />
  </App>
));
