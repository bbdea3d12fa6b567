import type { CommunityMember, FeedPost, LiveSessionDetails, QuestionDetails } from '@/api/generated';

import { createServer, TestPhone } from '../TestPhone';

export const AUTHOR: CommunityMember = {
  id: 'author',
  displayName: 'Sample member A',
  avatarUrl: null,
  isCoach: false,
};

export const buildPage = <Item>(...items: Item[]) => ({ items, nextCursor: null });

export function buildPost(overrides: Partial<FeedPost> = {}): FeedPost {
  return {
    id: 'post',
    author: AUTHOR,
    text: 'Day one done',
    photoUrl: null,
    photoAspectRatio: null,
    attachment: null,
    likeCount: 2,
    commentCount: 0,
    isLiked: false,
    hidden: false,
    createdAt: new Date(2027, 0, 11, 8).toISOString(),
    ...overrides,
  };
}

export function buildLiveSession(overrides: Partial<LiveSessionDetails> = {}): LiveSessionDetails {
  return {
    id: 'session',
    topic: '',
    startsAt: new Date(2027, 0, 13, 19).toISOString(),
    expiresAt: new Date(2027, 0, 13, 22).toISOString(),
    state: 'scheduled',
    streamUrl: null,
    questionCount: 0,
    ...overrides,
  };
}

export function buildQuestion(overrides: Partial<QuestionDetails> = {}): QuestionDetails {
  return {
    id: 'question',
    authorName: AUTHOR.displayName,
    text: 'How do I warm up?',
    state: 'queued',
    answer: null,
    sessionStartsAt: buildLiveSession().startsAt,
    sessionState: 'scheduled',
    createdAt: buildPost().createdAt,
    ...overrides,
  };
}

/** Returns a phone whose server has one post and one scheduled session, plus `responses` by route. */
export function createCommunityPhone(responses: Record<string, object | null> = {}): TestPhone {
  const server = createServer();
  const defaults = {
    'GET /posts': buildPage(buildPost()),
    'GET /live-sessions/next': { session: buildLiveSession() },
  };
  for (const [route, response] of Object.entries({ ...defaults, ...responses }))
    server.respond(route, response);
  return new TestPhone(server);
}

export function listRequestBodies({ server }: TestPhone, method: string, pathPattern: RegExp): unknown[] {
  return server.requests
    .filter((request) => request.method === method && pathPattern.test(request.path))
    .map(({ body }) => body);
}
