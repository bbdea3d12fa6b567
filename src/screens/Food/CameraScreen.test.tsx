import { screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Linking } from 'react-native';

import { pressText } from '@test/press';
import { renderScreen } from '@test/renderScreen';

import { CameraScreen } from './CameraScreen';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

async function renderCamera(permission: { granted: boolean; canAskAgain?: boolean }) {
  const requestPermission = jest.fn();
  jest.mocked(useCameraPermissions).mockReturnValue([permission, requestPermission, jest.fn()] as never);
  await renderScreen(CameraScreen);
  return { requestPermission };
}

it('disables the shutter until the camera is ready', async () => {
  await renderCamera({ granted: true });

  expect(screen.getByLabelText('Take photo')).toBeDisabled();
});

it('requests the permission again while the system allows that', async () => {
  const { requestPermission } = await renderCamera({ granted: false, canAskAgain: true });

  await pressText('Allow camera');

  expect(requestPermission).toHaveBeenCalled();
});

it('links to the system settings after a final refusal', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderCamera({ granted: false, canAskAgain: false });

  await pressText('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

it('offers the photo library when the camera is denied', async () => {
  await renderCamera({ granted: false });

  expect(screen.getByText('Choose from library')).toBeOnTheScreen();
});
