import { expect } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

import type { Plan } from '@/api/generated';

import type { Account } from './accounts';
import type { Preview } from './Preview';

const MAX_PLAYBACK_RATE = 16;
const PLAYBACK_TIMEOUT_MS = 150_000;

export async function getPlan({ api }: Account): Promise<Plan> {
  return (await api.get('/plan')).data;
}

/** Plays the real video in the open player at Chromium's highest rate. */
export async function speedUpVideo({ page }: Preview): Promise<void> {
  await page
    .locator('video')
    .evaluate((video: HTMLVideoElement, rate) => (video.playbackRate = rate), MAX_PLAYBACK_RATE);
}

export async function waitForVideoTime({ page }: Preview, positionSec: number): Promise<void> {
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime), {
      timeout: PLAYBACK_TIMEOUT_MS,
      intervals: [200],
    })
    .toBeGreaterThan(positionSec);
}

/** Pauses from inside the page, because a sped-up video can end during a round trip from the test. */
export async function pauseVideoAfter({ page }: Preview, positionSec: number): Promise<void> {
  await page.locator('video').evaluate((video: HTMLVideoElement, pauseSec) => {
    video.addEventListener('timeupdate', () => video.currentTime > pauseSec && video.pause());
  }, positionSec);
}

export async function waitForSummary(app: Preview): Promise<void> {
  await expect(app.getText('Points')).toBeVisible({ timeout: PLAYBACK_TIMEOUT_MS });
}

/** Finishes the first `dayCount` days through the API, one per date up to yesterday, as another phone would. */
export async function finishPlanDays(
  account: Account,
  dayCount: number,
  skippedDayIndex?: number,
): Promise<void> {
  for (const { id, dayIndex, video } of (await getPlan(account)).days.slice(0, dayCount)) {
    const instant = subDays(new Date(), dayCount - dayIndex + 1).toISOString();
    const common = { updatedAt: instant, isDeleted: false, date: instant.slice(0, 10) };
    if (!video || dayIndex === skippedDayIndex) {
      await account.api.put('/sync/plan_day', {
        records: [{ ...common, id, state: video ? 'skipped' : 'done' }],
      });
    } else {
      const { title, durationSec: completedSec, kcalEstimate: kcalBurned } = video;
      const workout = {
        id: randomUUID(),
        videoId: video.id,
        planDayId: id,
        startedAt: instant,
        completed: true,
        title,
        completedSec,
        kcalBurned,
      };
      await account.api.put('/sync/workout', { records: [{ ...common, ...workout }] });
    }
  }
}
