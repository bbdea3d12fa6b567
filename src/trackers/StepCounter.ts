import { Mutex } from 'async-mutex';
import { min } from 'date-fns/min';
import {
  asyncScheduler,
  BehaviorSubject,
  distinctUntilChanged,
  EMPTY,
  type Subscription,
  switchMap,
  tap,
  throttleTime,
} from 'rxjs';

import type { StepSource, StepsRecord } from '@/api/generated';
import type { PedometerAccess } from '@/services/Pedometer';
import type { Member } from '@/session/Member';
import { memoizeByMember } from '@/session/memoizeByMember';
import type { StoredValue } from '@/store/StoredValues';
import { stepsRecords } from '@/sync/areas/trackers';
import {
  addLocalDays,
  getTrailingRange,
  listLocalDates,
  type LocalDate,
  parseLocalDate,
  toLocalDate,
} from '@/utils/dates';
import { createId } from '@/utils/ids';

// iOS keeps the pedometer's history for this long.
const READ_DAY_COUNT = 7;
const DELTA_SAVE_INTERVAL_MS = 15_000;

/** `healthStore` while it has steps for the week; otherwise the access to the pedometer. */
export type StepStatus = 'loading' | 'healthStore' | PedometerAccess;

type StepCounts = Map<LocalDate, number>;
type StepReader = { readSteps(from: Date, to: Date): Promise<number | null> };

const installationId: StoredValue<string | null> = { name: 'stepsInstallationId', defaultValue: null };

/** Keeps this installation's step record of each date. A stored count only ever grows. */
class StepCounter {
  readonly status$ = new BehaviorSubject<StepStatus>('loading');
  private readonly mutex = new Mutex();
  private unsaved = { date: '', steps: 0 };

  constructor(private readonly member: Member) {}

  /** Reads the week from the health store or, when that has nothing, from the pedometer. */
  refresh(): Promise<void> {
    const { healthStore, pedometer } = this.member.services;
    return this.mutex.runExclusive(async () => {
      const healthCounts = await this.readWeek(healthStore);
      const status = healthCounts.size > 0 ? 'healthStore' : await pedometer.getAccess();
      this.status$.next(status);
      if (status === 'healthStore') await this.saveCounts(healthCounts, 'health_store');
      if (status === 'granted') await this.saveCounts(await this.readWeek(pedometer), 'device');
    });
  }

  /** Adds up live steps while the pedometer is the source, on a phone that keeps no history. */
  watchPedometer(): Subscription {
    const { clock, crashReporter, pedometer } = this.member.services;
    this.unsaved = { date: toLocalDate(clock.now()), steps: 0 };
    return this.status$
      .pipe(
        distinctUntilChanged(),
        switchMap((status) => (status === 'granted' ? pedometer.stepDeltas$ : EMPTY)),
        tap((delta) => {
          const date = toLocalDate(clock.now());
          // The first delta of a date can hold steps of the previous one, so it is left out.
          this.unsaved = { date, steps: date === this.unsaved.date ? this.unsaved.steps + delta : 0 };
        }),
        throttleTime(DELTA_SAVE_INTERVAL_MS, asyncScheduler, { leading: true, trailing: true }),
      )
      .subscribe(() => void this.saveLiveSteps().catch(crashReporter.reportError));
  }

  private async readWeek(reader: StepReader): Promise<StepCounts> {
    const now = this.member.services.clock.now();
    const counts: StepCounts = new Map();
    for (const date of listLocalDates(getTrailingRange(toLocalDate(now), READ_DAY_COUNT))) {
      const steps = await reader.readSteps(
        parseLocalDate(date),
        min([now, parseLocalDate(addLocalDays(date, 1))]),
      );
      if (steps) counts.set(date, steps);
    }
    return counts;
  }

  private async saveCounts(counts: StepCounts, source: StepSource): Promise<void> {
    for (const [date, steps] of counts) {
      const { id, steps: storedSteps } = await this.getOwnCount(date);
      if (steps <= storedSteps) continue;
      await this.member.records.save(stepsRecords, { id, date, steps, source, isPartial: false });
    }
  }

  private saveLiveSteps(): Promise<void> {
    const { date, steps: addedSteps } = this.unsaved;
    this.unsaved = { date, steps: 0 };
    return this.mutex.runExclusive(async () => {
      if (addedSteps === 0) return;
      const { id, steps } = await this.getOwnCount(date);
      await this.member.records.save(stepsRecords, {
        id,
        date,
        steps: steps + addedSteps,
        source: 'device',
        isPartial: true,
      });
    });
  }

  private async getOwnCount(date: LocalDate): Promise<Pick<StepsRecord, 'id' | 'steps'>> {
    const { records, values } = this.member;
    const prefix = values.get(installationId) ?? createId();
    if (!values.get(installationId)) await values.set(installationId, prefix);
    // The date replaces the UUID's last 8 digits, so every read of a date updates one record.
    const id = prefix.slice(0, -8) + date.replaceAll('-', '');
    const stored = (await records.list(stepsRecords, { from: date, to: date })).find(
      (record) => record.id === id,
    );
    return { id, steps: stored?.steps ?? 0 };
  }
}

export const getStepCounter = memoizeByMember((member) => new StepCounter(member));
