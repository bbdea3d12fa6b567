import * as ExpoSpeech from 'expo-speech';

import type { Speech } from '../Speech';

export const speech: Speech = {
  // With its own audio session, iOS lowers other apps' music during a cue and does not stop it.
  speak: (text) => ExpoSpeech.speak(text, { language: 'en', useApplicationAudioSession: false }),
  stop: () => void ExpoSpeech.stop(),
};
