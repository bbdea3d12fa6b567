import { getLocales } from 'expo-localization';

import type { ProfilePatch } from '@/api/generated';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { ProfileAnswers } from '@/screens/Profile/profileDraft';
import { useServices } from '@/services/ServicesContext';
import type { StoredValue } from '@/store/StoredValues';

import type { StepName } from './steps';

interface Progress {
  answers: ProfileAnswers;
  /** The step after the one that she answered last. */
  step: StepName;
}

interface OnboardingProgress extends Progress {
  saveProgress: (patch: ProfilePatch, nextStep: StepName) => void;
  clearProgress: () => void;
}

const storedProgress: StoredValue<Progress | null> = { name: 'onboardingProgress', defaultValue: null };

function createInitialProgress(): Progress {
  const [{ measurementSystem, regionCode }] = getLocales();
  // `measurementSystem` is null where the platform does not report one.
  const usesUsMeasures = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  const unitSystem = usesUsMeasures ? 'imperial' : 'metric';
  return { answers: { unitSystem }, step: 'name' };
}

/** Keeps her answers on disk until the profile is saved, so that they survive termination and sign-out. */
export function useOnboardingProgress(): OnboardingProgress {
  const { crashReporter } = useServices();
  const [progress, setProgress] = useStoredValue(storedProgress);
  const { answers, step } = progress ?? createInitialProgress();
  // After a failed write the answers are still in memory, so she can continue.
  const writeProgress = (value: Progress | null) => void setProgress(value).catch(crashReporter.reportError);

  return {
    answers,
    step,
    saveProgress: (patch, nextStep) => writeProgress({ answers: { ...answers, ...patch }, step: nextStep }),
    clearProgress: () => writeProgress(null),
  };
}
