import type { Plan, PlanDay, VideoDetail, VideoSegment, WorkoutRecord } from '@/api/generated';

import type { FakeServer } from '../FakeServer';
import { MEMBER_ID } from './account';

function buildSegment(index: number): VideoSegment {
  const name = `Move ${index + 1}`;
  const startSec = index * 60;
  return {
    kind: 'work',
    name,
    phase: 'main',
    startSec,
    durationSec: 60,
    side: null,
    thumbUrl: null,
    tip: 'Keep breathing.',
    cues: [{ atSec: startSec, text: `${name}. Go.` }],
  };
}

/** A free 600-second workout of ten one-minute moves. */
export function buildTenMinuteVideo(overrides: Partial<VideoDetail> = {}): VideoDetail {
  return {
    id: 'video-1',
    title: 'Core Basics',
    description: 'A first core workout.',
    category: 'core',
    level: 'beginner',
    focus: 'abs',
    durationSec: 600,
    thumbUrl: 'http://api.test/thumb.webp',
    streamUrl: 'http://api.test/stream.mp4',
    kcalEstimate: 50,
    premium: false,
    lowImpact: true,
    isLocked: false,
    isFavourite: false,
    hasOwnAudio: false,
    segments: Array.from({ length: 10 }, (_, index) => buildSegment(index)),
    ...overrides,
  };
}

/** A plan whose first `doneDayCount` days are done. */
export function buildPlan(doneDayCount = 0): Plan {
  const days = Array.from({ length: 30 }, (_, index): PlanDay => {
    const dayIndex = index + 1;
    const video = dayIndex % 7 === 6 ? null : buildTenMinuteVideo({ id: `video-${dayIndex}` });
    const openState = index === doneDayCount ? 'available' : 'locked';
    return {
      id: `day-${dayIndex}`,
      userId: MEMBER_ID,
      dayIndex,
      kind: video ? 'workout' : 'rest',
      state: index < doneDayCount ? 'done' : openState,
      doneAt: null,
      premium: dayIndex > 3,
      requiresPremium: dayIndex > 3,
      videoIds: video ? [video.id] : [],
      video,
    };
  });
  return {
    cycle: 1,
    goal: 'core',
    level: 'beginner',
    lowImpact: false,
    isFinished: doneDayCount === 30,
    days,
  };
}

export function buildWorkout(overrides: Partial<WorkoutRecord> = {}): WorkoutRecord {
  return {
    id: 'workout-1',
    updatedAt: '2027-01-11T08:10:00.000Z',
    isDeleted: false,
    videoId: 'video-1',
    planDayId: null,
    title: 'Core Basics',
    date: '2027-01-11',
    startedAt: '2027-01-11T08:00:00.000Z',
    completedSec: 600,
    completed: true,
    kcalBurned: 50,
    rating: null,
    ...overrides,
  };
}

export function servePlan(server: FakeServer, plan = buildPlan()): void {
  server.respond('GET /plan', plan);
  server.respond('GET /videos/video-1', buildTenMinuteVideo());
}
