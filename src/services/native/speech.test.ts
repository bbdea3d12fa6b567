import * as ExpoSpeech from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

it("speaks outside the app's audio session, so that her own music keeps playing", () => {
  speech.speak('Squats');

  expect(ExpoSpeech.speak).toHaveBeenCalledWith('Squats', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});
