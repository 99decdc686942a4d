import { registerRootComponent } from 'expo';
import { browserParts } from '../src/platform/browser';
import App from '../src/App';

// The server that serves this build is the one that it talks to.
const parts = { ...browserParts, apiUrl: window.location.origin };

registerRootComponent(() => <App parts={parts} />);
