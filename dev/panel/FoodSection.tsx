import { type ReactNode, useState } from 'react';

import { Chip } from '@/components/Chip';

import type { DevContext } from '../DevContext';
import { PanelGroup } from './PanelGroup';

const LABELS_BY_OUTCOME = {
  real: 'Real analyser (default)',
  dish: 'Stand-in: one dish',
  plate: 'Stand-in: plate of foods',
  unrecognised: 'Stand-in: not recognised',
  timeout: 'Stand-in: timeout',
  unavailable: 'Stand-in: unavailable',
};

export type AnalyserOutcome = keyof typeof LABELS_BY_OUTCOME;

/** The dev server keeps the choice for the signed-in account until it restarts. */
export function FoodSection({ context }: { context: DevContext }): ReactNode {
  const [chosenOutcome, setChosenOutcome] = useState<string>();

  async function chooseOutcome(outcome: string): Promise<void> {
    await context.http.put('/dev/analyser', { outcome });
    setChosenOutcome(outcome);
  }

  return (
    <PanelGroup title="Meal analyser (a stand-in ignores the photo)">
      {Object.entries(LABELS_BY_OUTCOME).map(([outcome, label]) => (
        <Chip
          key={outcome}
          label={label}
          selected={outcome === chosenOutcome}
          onPress={() => void chooseOutcome(outcome)}
        />
      ))}
    </PanelGroup>
  );
}
