import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { AdminVideo } from '@/api/generated';
import { buildTenMinuteVideo } from '@test/factories/plan';
import { FakeVideoPlayer } from '@test/fakeExpoVideo';
import { FakeError } from '@test/FakeServer';
import { renderScreen } from '@test/renderScreen';
import { TestPhone } from '@test/TestPhone';

import { AdminVideosScreen } from './AdminVideosScreen';
import { VideoEditorScreen } from './VideoEditorScreen';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const draft: AdminVideo = {
  ...buildTenMinuteVideo(),
  status: 'draft',
  failure: null,
  isFilmed: true,
  cues: [],
};

async function pickVideo(upload: jest.Mock, fileSize: number) {
  const phone = new TestPhone();
  phone.files.upload = upload;
  phone.server.respond('GET /admin/videos', { items: [], nextCursor: null });
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri: 'file:///clip.mov', fileSize }],
  });
  await renderScreen(AdminVideosScreen, { phone });
  fireEvent.press(screen.getByLabelText('Upload a video'));
}

async function openEditor(video: AdminVideo) {
  const phone = new TestPhone();
  phone.server.respond('GET /admin/videos/video-1', video);
  await renderScreen(VideoEditorScreen, { phone, params: { videoId: video.id } });
  return phone;
}

it('refuses a file over 2 GB without sending it', async () => {
  const upload = jest.fn();

  await pickVideo(upload, 3 * 1024 ** 3);

  expect(await screen.findByText(/up to 2 GB/)).toBeOnTheScreen();
  expect(upload).not.toHaveBeenCalled();
});

it('retries a dropped upload under the same id', async () => {
  const upload = jest.fn().mockRejectedValueOnce(new Error('reset')).mockResolvedValue({ status: 202 });
  await pickVideo(upload, 1000);

  await userEvent.press(await screen.findByText('Retry'));

  expect(screen.queryByText("The video wasn't uploaded")).not.toBeOnTheScreen();
  const [firstUrl, secondUrl] = upload.mock.calls.map(([, url]) => url);
  expect(secondUrl).toBe(firstUrl);
});

it('says why a video failed', async () => {
  await openEditor({ ...draft, status: 'failed', failure: 'incomplete', streamUrl: null });

  expect(await screen.findByText(/stops before the video ends/)).toBeOnTheScreen();
});

it('keeps her edits and does not publish when the save fails', async () => {
  const { server } = await openEditor(draft);
  server.respond('PUT /admin/videos/video-1', new FakeError(503, 'service_unavailable'));
  fireEvent.changeText(await screen.findByDisplayValue('Core Basics'), 'Garden Core');

  fireEvent.press(screen.getByText('Publish'));

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Garden Core')).toBeOnTheScreen();
  expect(server.requests.filter(({ path }) => path.endsWith('/publish'))).toEqual([]);
});

it('starts a new cue at the position of the preview', async () => {
  await openEditor(draft);
  await userEvent.press(await screen.findByRole('radio', { name: 'Timed cues' }));
  FakeVideoPlayer.latest.currentTime = 47.6;

  await userEvent.press(screen.getByRole('button', { name: 'Add a cue' }));

  expect(await screen.findByDisplayValue('47')).toBeOnTheScreen();
});

it('returns to Details when a field there is invalid', async () => {
  await openEditor(draft);
  fireEvent.changeText(await screen.findByDisplayValue('Core Basics'), '');
  await userEvent.press(screen.getByRole('radio', { name: 'Timed cues' }));

  await userEvent.press(screen.getByText('Publish'));

  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
});
