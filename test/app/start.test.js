import { render, screen } from '@testing-library/react-native';
import App from '../../src/App';
import { phoneParts } from '../../src/platform/phone';

test('a new install opens on signing in', async () => {
  render(<App parts={{ ...phoneParts, apiUrl: 'https://pakka.test' }} />);
  expect(await screen.findByText('Sign in or join')).toBeOnTheScreen();
});
