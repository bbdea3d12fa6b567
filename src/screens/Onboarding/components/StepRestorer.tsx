import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { type StepName, STEPS } from '../steps';

/** Render in the first step. On mount it pushes every step up to `step`, so that Back still visits them. */
export function StepRestorer({ step }: { step: StepName }): null {
  const navigation = useNavigation();
  const [stepAtMount] = useState(step);

  useEffect(() => {
    for (const name of STEPS.slice(1, STEPS.indexOf(stepAtMount) + 1)) {
      navigation.dispatch(StackActions.push(name));
    }
  }, [navigation, stepAtMount]);

  return null;
}
