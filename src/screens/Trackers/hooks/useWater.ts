import { useTranslation } from 'react-i18next';

import type { WaterRecord } from '@/api/generated';
import { useToast } from '@/components/ToastProvider';
import { useToday } from '@/hooks/useClock';
import { useProfile } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useSave } from '@/hooks/useSave';
import { GLASS_VOLUME_ML } from '@/screens/Profile/profileDraft';
import { useMember } from '@/session/hooks';
import { waterRecords } from '@/sync/areas/trackers';
import { toLocalDate } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { isWaterTargetReached, sumWaterMl } from '@/utils/trackers/water';
import { formatVolume, type UnitSystem } from '@/utils/units';

export interface TodayWater {
  logs: WaterRecord[];
  isLoading: boolean;
  totalMl: number;
  targetMl: number;
  isTargetReached: boolean;
  glassMl: number;
  units: UnitSystem;
  /** Logs a drink and offers Undo. Resolves to whether it was saved. */
  addWater: (ml: number) => Promise<boolean>;
}

export function useWater(): TodayWater {
  const { t } = useTranslation();
  const { records, services } = useMember();
  const { showToast } = useToast();
  const save = useSave();
  const today = useToday();
  const { waterTargetMl: targetMl, unitSystem: units } = useProfile();
  const { records: logs, isLoading } = useRecords(waterRecords, { from: today, to: today });
  const totalMl = sumWaterMl(logs, today);
  const isTargetReached = isWaterTargetReached(totalMl, targetMl, units);

  async function addWater(ml: number): Promise<boolean> {
    const now = services.clock.now();
    const id = createId();
    if (!(await save(records.save(waterRecords, { id, at: now.toISOString(), date: toLocalDate(now), ml }))))
      return false;
    const reachesTarget = !isTargetReached && isWaterTargetReached(totalMl + ml, targetMl, units);
    services.haptics.play(reachesTarget ? 'success' : 'tap');
    showToast({
      message: t(`trackers.water.${reachesTarget ? 'addedToTarget' : 'added'}`, {
        amount: formatVolume(ml, units),
      }),
      onUndo: () => void save(records.remove(waterRecords, id)),
    });
    return true;
  }

  return {
    logs,
    isLoading,
    totalMl,
    targetMl,
    isTargetReached,
    glassMl: Math.round(GLASS_VOLUME_ML[units]),
    units,
    addWater,
  };
}
