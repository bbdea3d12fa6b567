import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { type ProfileInput, type ProfilePatch, useSaveProfileMutation } from '@/api/generated';
import { useUser } from '@/hooks/useUser';
import type { ProfileAnswers } from '@/screens/Profile/profileDraft';
import { useServices } from '@/services/ServicesContext';

import { HealthStep } from './components/HealthStep';
import { NotificationsStep } from './components/NotificationsStep';
import { PlanSummary } from './components/PlanSummary';
import { QuestionStep } from './components/QuestionStep';
import { QUESTION_STEPS, type StepName } from './steps';

// Each step is a route, so that the back gesture and the Android back button return to the previous one.
const StepStack = createNativeStackNavigator<Record<StepName, undefined>>();

interface OnboardingScreenProps {
  onFinish: () => void;
}

function createInitialAnswers(): ProfileAnswers {
  return { unitSystem: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric' };
}

export function OnboardingScreen({ onFinish }: OnboardingScreenProps) {
  const { clock } = useServices();
  const providerName = useUser()?.displayName ?? '';
  const [answers, setAnswers] = useState(createInitialAnswers);
  const [saveProfile, { data: profile, error }] = useSaveProfileMutation();
  const addAnswers = (patch: ProfilePatch) => setAnswers((previous) => ({ ...previous, ...patch }));

  async function saveAnswers(waterRemindersEnabled: boolean) {
    // The last step is reachable only after every question has been answered.
    const profileInput = { ...answers, waterRemindersEnabled, timeZone: clock.getTimeZone() } as ProfileInput;
    await saveProfile({ profileInput });
  }

  if (profile) return <PlanSummary profile={profile} onFinish={onFinish} />;
  return (
    <StepStack.Navigator screenOptions={{ headerShown: false }}>
      {QUESTION_STEPS.map((step, index) => (
        <StepStack.Screen key={step} name={step}>
          {({ navigation }) => (
            <QuestionStep
              // The name from Apple or Google can load after the first step has mounted.
              key={providerName}
              step={step}
              answers={{ displayName: providerName, ...answers }}
              onAnswer={(patch) => {
                addAnswers(patch);
                navigation.navigate(QUESTION_STEPS[index + 1] ?? 'health');
              }}
            />
          )}
        </StepStack.Screen>
      ))}
      <StepStack.Screen name="health">
        {({ navigation }) => (
          <HealthStep
            onAnswer={(healthSync) => {
              addAnswers({ healthSync });
              navigation.navigate('notifications');
            }}
          />
        )}
      </StepStack.Screen>
      <StepStack.Screen name="notifications">
        {() => <NotificationsStep saveError={error} onAnswer={saveAnswers} />}
      </StepStack.Screen>
    </StepStack.Navigator>
  );
}
