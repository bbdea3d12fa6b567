import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderScreen } from '@test/renderScreen';

import { Picture } from './Picture';

const getImage = () => screen.UNSAFE_getByType(Image);

it('requests an image that failed offline again on reconnection', async () => {
  const { phone } = await renderScreen(() => <Picture image={{ uri: 'http://api.test/thumb.webp' }} />);
  await act(() => phone.setOnline(false));
  const failedImage = getImage().instance;
  act(() => getImage().props.onError({ error: 'offline' }));

  await act(() => phone.setOnline(true));

  expect(getImage().instance === failedImage).toBe(false);
});
