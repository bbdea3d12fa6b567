import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { type ProfileInput, useSaveProfileMutation } from '@/api/generated';
import { useSave } from '@/hooks/useSave';
import { useUser } from '@/hooks/useUser';
import { isRestrictionSafe } from '@/screens/Profile/profileLimits';
import { useServices } from '@/services/ServicesContext';
import { useMember } from '@/session/hooks';
import { logWeight } from '@/trackers/weights';

import { HealthStep } from './components/HealthStep';
import { NotificationsStep } from './components/NotificationsStep';
import { PlanSummary } from './components/PlanSummary';
import { QuestionStep } from './components/QuestionStep';
import { StepRestorer } from './components/StepRestorer';
import { QUESTION_STEPS, type StepName } from './steps';
import { useOnboardingProgress } from './useOnboardingProgress';

// Each step is a route, so that the back gesture and the Android back button return to the previous one.
const StepStack = createNativeStackNavigator<Record<StepName, undefined>>();

interface OnboardingScreenProps {
  onFinish: () => void;
}

export function OnboardingScreen({ onFinish }: OnboardingScreenProps): ReactNode {
  const { clock } = useServices();
  const member = useMember();
  const save = useSave();
  const providerName = useUser()?.displayName ?? '';
  const { answers, step: savedStep, saveProgress, clearProgress } = useOnboardingProgress();
  const [saveProfile, { data: profile, error }] = useSaveProfileMutation();

  async function saveAnswers(waterRemindersEnabled: boolean) {
    // The last step is reachable only after every question has been answered.
    const profileInput = { ...answers, waterRemindersEnabled, timeZone: clock.getTimeZone() } as ProfileInput;
    const { data: savedProfile } = await saveProfile({ profileInput });
    if (!savedProfile) return;
    clearProgress();
    // Her trend starts from this weight.
    await save(logWeight(member, savedProfile.weightKg, clock.now()));
  }

  if (profile) return <PlanSummary profile={profile} onFinish={onFinish} />;
  return (
    // From iOS 26, a swipe anywhere goes back by default, which would compete with dragging a ruler.
    <StepStack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      {QUESTION_STEPS.map((step, index) => (
        <StepStack.Screen key={step} name={step}>
          {({ navigation }) => (
            <>
              {index === 0 && <StepRestorer step={savedStep} />}
              <QuestionStep
                step={step}
                answers={{ displayName: providerName, ...answers }}
                onAnswer={(patch) => {
                  const nextStep = QUESTION_STEPS[index + 1] ?? 'health';
                  saveProgress(patch, nextStep);
                  navigation.navigate(nextStep);
                }}
              />
            </>
          )}
        </StepStack.Screen>
      ))}
      <StepStack.Screen name="health">
        {({ navigation }) => (
          <HealthStep
            onAnswer={(healthSync) => {
              saveProgress({ healthSync }, 'notifications');
              navigation.navigate('notifications');
            }}
          />
        )}
      </StepStack.Screen>
      <StepStack.Screen name="notifications">
        {() => (
          <NotificationsStep
            isFastingOffered={isRestrictionSafe(answers)}
            saveError={error}
            onAnswer={saveAnswers}
          />
        )}
      </StepStack.Screen>
    </StepStack.Navigator>
  );
}
