import { BehaviorSubject } from 'rxjs';

import type { VideoDetail } from '@/api/generated';
import type { Member } from '@/session/Member';
import { isResumable, workoutProgress, type WorkoutProgress } from '@/store/workoutProgress';
import { workoutRecords } from '@/sync/areas/workouts';
import { toLocalDate } from '@/utils/dates';
import { createId } from '@/utils/ids';
import { addSpan, calculateRequiredSeconds, countWatchedSeconds, type TimeSpan } from '@/utils/watchedTime';

const SAVE_INTERVAL_SEC = 5;
const MAX_SAVED_PROGRESS_COUNT = 5;
// A step that exceeds the elapsed time by more than this is a seek and not playback.
const STEP_TOLERANCE_SEC = 3;

export function removeProgress({ values }: Member, videoId: string): Promise<void> {
  return values.update(workoutProgress, (progresses) =>
    progresses.filter((progress) => progress.videoId !== videoId),
  );
}

/** Counts the distinct seconds of one workout, keeps them on disk, and logs the workout. */
export class WorkoutTracker {
  readonly progress$: BehaviorSubject<WorkoutProgress>;
  private savedPositionSec: number;
  private positionedAtMs: number;
  private isFinished = false;

  /** Continues the saved progress of `video`, if there is any. */
  constructor(
    private readonly member: Member,
    private readonly video: VideoDetail,
    planDayId: string | undefined,
  ) {
    const now = member.services.clock.now();
    const today = toLocalDate(now);
    const saved = member.values
      .get(workoutProgress)
      .find((progress) => progress.videoId === video.id && isResumable(progress, today));
    const watchedSpans = saved?.watchedSpans ?? [];
    // After a break, the start moves up so that the workout does not span the break.
    const startedAt = new Date(now.getTime() - countWatchedSeconds(watchedSpans) * 1000).toISOString();
    this.progress$ = new BehaviorSubject<WorkoutProgress>({
      sessionId: saved?.sessionId ?? createId(),
      videoId: video.id,
      planDayId: planDayId ?? saved?.planDayId,
      title: video.title,
      startedAt: saved?.isCompleted ? saved.startedAt : startedAt,
      date: today,
      positionSec: saved?.positionSec ?? 0,
      watchedSpans,
      isCompleted: saved?.isCompleted ?? false,
    });
    this.savedPositionSec = this.progress.positionSec;
    this.positionedAtMs = now.getTime();
  }

  get progress(): WorkoutProgress {
    return this.progress$.value;
  }

  seek(positionSec: number): void {
    this.positionedAtMs = this.member.services.clock.now().getTime();
    this.progress$.next({ ...this.progress, positionSec });
  }

  /** Moves to `positionSec`. Returns the span that was played to get there, or null after a jump. */
  advance(positionSec: number, playbackRate: number): TimeSpan | null {
    const previous = this.progress;
    const stepSec = positionSec - previous.positionSec;
    const now = this.member.services.clock.now();
    const elapsedSec = Math.max(0, now.getTime() - this.positionedAtMs) / 1000;
    this.positionedAtMs = now.getTime();
    if (this.isFinished || stepSec === 0) return null;
    if (stepSec < 0 || stepSec > (elapsedSec + STEP_TOLERANCE_SEC) * Math.max(1, playbackRate)) {
      this.seek(positionSec);
      return null;
    }

    const span: TimeSpan = [previous.positionSec, Math.min(positionSec, this.video.durationSec)];
    const watchedSpans = addSpan(previous.watchedSpans, span);
    const isCompleted = countWatchedSeconds(watchedSpans) >= calculateRequiredSeconds(this.video.durationSec);
    const date = previous.isCompleted ? previous.date : toLocalDate(now);
    this.progress$.next({ ...previous, positionSec, watchedSpans, isCompleted, date });

    const isSaveDue =
      isCompleted !== previous.isCompleted ||
      Math.abs(positionSec - this.savedPositionSec) >= SAVE_INTERVAL_SEC;
    // A failed save is repeated by the next one, and `finish` shows her a failure.
    if (isSaveDue) this.save().catch(this.member.services.crashReporter.reportError);
    return span;
  }

  /** Saves the progress. From 80% on the workout is also logged, so that termination cannot lose it. */
  async save(): Promise<void> {
    const { progress } = this;
    if (this.isFinished || progress.watchedSpans.length === 0) return;
    this.savedPositionSec = progress.positionSec;
    await this.member.values.update(workoutProgress, (progresses) =>
      [progress, ...progresses.filter(({ videoId }) => videoId !== progress.videoId)].slice(
        0,
        MAX_SAVED_PROGRESS_COUNT,
      ),
    );
    if (progress.isCompleted && !(await this.isLogged())) await this.logWorkout();
  }

  /** Logs what she played, complete or not, and removes the saved progress. */
  async finish(): Promise<void> {
    this.isFinished = true;
    try {
      if (countWatchedSeconds(this.progress.watchedSpans) > 0) await this.logWorkout();
      await removeProgress(this.member, this.video.id);
    } catch (error) {
      this.isFinished = false;
      throw error;
    }
  }

  private async isLogged(): Promise<boolean> {
    const { date, sessionId } = this.progress;
    return (await this.member.records.list(workoutRecords, { from: date, to: date })).some(
      ({ id }) => id === sessionId,
    );
  }

  private logWorkout(): Promise<void> {
    const { sessionId, videoId, planDayId, title, startedAt, date, watchedSpans, isCompleted } =
      this.progress;
    const completedSec = countWatchedSeconds(watchedSpans);
    return this.member.records.save(workoutRecords, {
      id: sessionId,
      videoId,
      planDayId: planDayId ?? null,
      title,
      date,
      startedAt,
      completedSec,
      completed: isCompleted,
      kcalBurned: Math.round((this.video.kcalEstimate * completedSec) / this.video.durationSec),
      rating: null,
    });
  }
}
