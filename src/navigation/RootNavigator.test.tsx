import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '@test/renderScreen';

import { navigationRef } from './navigationRef';

it('goes back to Welcome from a privacy link that launched the signed-out app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('bluebell://privacy');
  await renderApp();
  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Privacy'));

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe('Welcome'));
});
