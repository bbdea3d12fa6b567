import { buildTenMinuteVideo } from '@test/factories/plan';
import { TestPhone } from '@test/TestPhone';

import { getVideoDownloads, savedVideos } from './VideoDownloads';

const video = buildTenMinuteVideo();

async function createPhone() {
  const phone = new TestPhone();
  phone.server.respond('GET /videos/video-1', video);
  await phone.signIn();
  return phone;
}

/** Makes the MP4 download stop at 40% until it is aborted, and resolves when it has got that far. */
function stallVideoDownload({ files }: TestPhone): Promise<void> {
  const { download } = files;
  return new Promise((resolve) => {
    files.download = (url, path, options) => {
      if (url !== video.streamUrl) return download(url, path, options);
      options?.onProgress?.(0.4);
      resolve();
      return new Promise((_, reject) => options?.signal?.addEventListener('abort', reject));
    };
  });
}

it('opens a download offline after a restart, with a local thumbnail and no stream URL', async () => {
  const phone = await createPhone();
  await getVideoDownloads(phone.member).download(video);
  await phone.setOnline(false);
  await phone.restart();

  const download = await getVideoDownloads(phone.member).open(video.id);

  expect(download).toEqual({
    uri: expect.stringMatching(/^file:.*video\.mp4$/),
    video: { ...video, thumbUrl: expect.stringMatching(/^file:.*\.webp$/), streamUrl: null },
  });
});

it('reports the progress of a running download', async () => {
  const phone = await createPhone();
  const stalled = stallVideoDownload(phone);

  void getVideoDownloads(phone.member).download(video);
  await stalled;

  expect(getVideoDownloads(phone.member).percents$.value[video.id]).toBe(40);
});

it('leaves nothing behind when cancelled', async () => {
  const phone = await createPhone();
  const downloads = getVideoDownloads(phone.member);
  const stalled = stallVideoDownload(phone);
  const result = downloads.download(video);
  await stalled;

  await downloads.remove(video.id);

  expect(await result).toBe(false);
  expect(phone.member.values.get(savedVideos)).toEqual([]);
  expect([...phone.files.textByPath.keys()]).toEqual([]);
});

describe('a download that termination interrupted', () => {
  async function terminateDuringDownload() {
    const phone = await createPhone();
    const { download } = phone.files;
    const stalled = stallVideoDownload(phone);
    void getVideoDownloads(phone.member).download(video);
    await stalled;
    await phone.restart();
    phone.files.download = download;
    return phone;
  }

  it('is listed as incomplete', async () => {
    const { member } = await terminateDuringDownload();

    expect(member.values.get(savedVideos)).toMatchObject([{ id: video.id, sizeBytes: null }]);
  });

  it('does not open', async () => {
    const { member } = await terminateDuringDownload();

    expect(await getVideoDownloads(member).open(video.id)).toBeNull();
  });

  it('is completed by resumeAll', async () => {
    const downloads = getVideoDownloads((await terminateDuringDownload()).member);

    await downloads.resumeAll(() => false);

    expect(await downloads.open(video.id)).not.toBeNull();
  });

  it('is not resumed while it is locked', async () => {
    const downloads = getVideoDownloads((await terminateDuringDownload()).member);

    await downloads.resumeAll(() => true);

    expect(await downloads.open(video.id)).toBeNull();
  });
});

it('marks a download as incomplete when its file has gone missing', async () => {
  const phone = await createPhone();
  await getVideoDownloads(phone.member).download(video);
  await phone.member.files.remove('videos/video-1/video.mp4');

  await getVideoDownloads(phone.member).open(video.id);

  expect(phone.member.values.get(savedVideos)).toMatchObject([{ sizeBytes: null }]);
});

it('refuses a video that the server has locked', async () => {
  const phone = await createPhone();
  phone.server.respond('GET /videos/video-1', { ...video, streamUrl: null, isLocked: true });

  await expect(getVideoDownloads(phone.member).download(video)).rejects.toThrow('no streamUrl');
});

it('does not show her download to another account on the same phone', async () => {
  const phone = await createPhone();
  await getVideoDownloads(phone.member).download(video);
  await phone.sessions.signOut();

  const otherMember = await phone.signIn('other-member');

  expect(otherMember.values.get(savedVideos)).toEqual([]);
  expect(await getVideoDownloads(otherMember).open(video.id)).toBeNull();
});
