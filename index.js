import { registerRootComponent } from 'expo';
import App from './src/App';
import { phoneParts } from './src/platform/phone';

const parts = { ...phoneParts, apiUrl: process.env.EXPO_PUBLIC_API_URL };

registerRootComponent(() => <App parts={parts} />);
