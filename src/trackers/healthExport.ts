import { Mutex } from 'async-mutex';

import type { HealthSample, HealthSampleKind } from '@/services/HealthStore';
import type { Member } from '@/session/Member';
import type { StoredValue } from '@/store/StoredValues';
import { selectProfile } from '@/sync/areas/profile';
import type { RecordEdit } from '@/sync/RecordRepository';
import { getTrailingRange, listLocalDates, type LocalDate, toLocalDate } from '@/utils/dates';

import { isSampleFinal, listSamples, SAMPLE_KIND_BY_TYPE_NAME } from './healthSamples';

// A record that another phone deletes leaves the health store if it is at most this old.
const RECHECKED_DAY_COUNT = 7;

interface ExportEntry {
  kind: HealthSampleKind;
  isWritten: boolean;
}

/** The records of one date that this phone created while health sync was on, by id. */
type ExportLog = Record<string, ExportEntry>;

/** The dates on which the health store may differ from the records. */
const pendingDates: StoredValue<LocalDate[]> = { name: 'healthPendingDates', defaultValue: [] };

const mutex = new Mutex();

const isSyncOn = ({ store }: Member): boolean => selectProfile(store.getState())?.healthSync ?? false;
const toLogKey = (date: LocalDate): string => `healthExports/${date}`;

async function readLog({ storage }: Member, date: LocalDate): Promise<ExportLog> {
  const [log = {}] = await storage.read<ExportLog>([toLogKey(date)]);
  return log;
}

function saveLog({ storage }: Member, date: LocalDate, log: ExportLog): Promise<void> {
  return storage.write([[toLogKey(date), log]]);
}

async function setPending({ values }: Member, date: LocalDate, isPending: boolean): Promise<void> {
  const dates = values.get(pendingDates);
  if (dates.includes(date) === isPending) return;
  await values.set(pendingDates, isPending ? [...dates, date] : dates.filter((other) => other !== date));
}

/** Writes or removes one sample. Returns false when that has to wait. */
async function exportEntry(
  member: Member,
  id: string,
  { kind }: ExportEntry,
  sample?: HealthSample,
): Promise<boolean> {
  const { healthStore, crashReporter } = member.services;
  if (sample && !isSampleFinal(member, sample)) return false;
  try {
    await (sample ? healthStore.writeSample(sample) : healthStore.removeSample(kind, id));
    return true;
  } catch (error) {
    crashReporter.reportError(error);
    return false;
  }
}

async function exportDate(member: Member, date: LocalDate): Promise<void> {
  const log = await readLog(member, date);
  const samples = Object.keys(log).length > 0 ? await listSamples(member, date) : [];
  let isPending = false;
  for (const [id, entry] of Object.entries(log)) {
    const sample = samples.find((candidate) => candidate.id === id);
    if (entry.isWritten === Boolean(sample)) continue;
    // A kind that she has refused is not retried.
    if (!(await member.services.healthStore.listWritableKinds()).includes(entry.kind)) continue;
    if (await exportEntry(member, id, entry, sample)) {
      log[id] = { ...entry, isWritten: Boolean(sample) };
      await saveLog(member, date, log);
    } else isPending = true;
  }
  await setPending(member, date, isPending);
}

function exportDates(member: Member, extraDates: LocalDate[]): Promise<void> {
  return mutex.runExclusive(async () => {
    if (!isSyncOn(member)) return;
    for (const date of new Set([...member.values.get(pendingDates), ...extraDates]))
      await exportDate(member, date);
  });
}

/** Notes that `edit` has to reach the health store, if this phone created its record. */
export async function trackHealthEdit(
  member: Member,
  { typeName, id, date, isNew }: RecordEdit,
): Promise<void> {
  const kind = SAMPLE_KIND_BY_TYPE_NAME[typeName];
  if (!kind || !date || (isNew && !isSyncOn(member))) return;
  await mutex.runExclusive(async () => {
    const log = await readLog(member, date);
    if (isNew || log[id]) await setPending(member, date, true);
    if (isNew) await saveLog(member, date, { ...log, [id]: { kind, isWritten: false } });
  });
}

export function exportPendingSamples(member: Member): Promise<void> {
  return exportDates(member, []);
}

/** Also catches up with the week's deletions from other phones, and with access that she has just given. */
export function exportRecentSamples(member: Member): Promise<void> {
  const today = toLocalDate(member.services.clock.now());
  return exportDates(member, listLocalDates(getTrailingRange(today, RECHECKED_DAY_COUNT)));
}
