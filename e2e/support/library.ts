import type { Locator } from '@playwright/test';

import type { Preview } from './Preview';

/** A five-second H.264 file, which plays the part of the coach's footage. */
export const FOOTAGE_PATH = 'server/src/bluebell/content/clips/wall_sit.mp4';

export async function openLibrary(app: Preview): Promise<void> {
  await app.openTab('Plan');
  await app.page.getByRole('radio', { name: 'Library' }).click();
}

export function getVideoCards({ page }: Preview): Locator {
  return page.getByTestId('video-card').filter({ visible: true });
}

export async function openWorkout(app: Preview, title: string): Promise<void> {
  await app.page.getByRole('searchbox', { name: 'Search workouts' }).fill(title);
  await getVideoCards(app).getByText(title, { exact: true }).click();
}

export async function saveOpenWorkout(app: Preview): Promise<void> {
  await app.pressButton('Save for offline');
  await app.page.getByRole('button', { name: 'Saved. Remove from this phone' }).waitFor();
}

export async function uploadVideo(app: Preview, file: string | Buffer): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Upload a video');
  await (
    await chooser
  ).setFiles(typeof file === 'string' ? file : { name: 'clip.mp4', mimeType: 'video/mp4', buffer: file });
}
