import type { AppDispatch, AppState } from '@/store/createStore';

import {
  api,
  type CommunityMemberPage,
  type FeedPost,
  type FeedPostPage,
  type FeedScope,
  type LiveSessionPage,
  type ModerationItemPage,
  type PostCommentPage,
  type QuestionPage,
  type QuestionState,
} from './generated';
import { createPageRequest, cursorPaging, flattenPages } from './paging';

export type FeedFilter = { scope: FeedScope } | { authorId: string };
type Cursor = string | null;
type CacheChange = (dispatch: AppDispatch, getState: () => AppState) => void;

export const getPostTag = (postId: string): { type: 'feed'; id: string } => ({ type: 'feed', id: postId });

export const communityApi = api.injectEndpoints({
  endpoints: (build) => ({
    feedPages: build.infiniteQuery<FeedPostPage, FeedFilter, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/posts'),
      providesTags: ['feed'],
    }),
    commentPages: build.infiniteQuery<PostCommentPage, string, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) =>
        createPageRequest(`/posts/${queryArg}/comments`)({ queryArg: {}, pageParam }),
      providesTags: (_result, _error, postId) => [getPostTag(postId)],
    }),
    blockedMemberPages: build.infiniteQuery<CommunityMemberPage, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/me/blocks'),
      providesTags: ['members'],
    }),
    myQuestionPages: build.infiniteQuery<QuestionPage, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/me/questions'),
      providesTags: ['liveSessions'],
    }),
    liveSessionPages: build.infiniteQuery<LiveSessionPage, { period: 'upcoming' | 'past' }, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/admin/live-sessions'),
      providesTags: ['liveSessions'],
    }),
    sessionQuestionPages: build.infiniteQuery<
      QuestionPage,
      { sessionId: string; state: QuestionState },
      Cursor
    >({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { sessionId, state }, pageParam }) =>
        createPageRequest(`/admin/live-sessions/${sessionId}/questions`)({ queryArg: { state }, pageParam }),
      providesTags: ['liveSessions'],
    }),
    moderationPages: build.infiniteQuery<ModerationItemPage, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/admin/moderation'),
      providesTags: ['moderation'],
    }),
    suspendedMemberPages: build.infiniteQuery<CommunityMemberPage, void, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: createPageRequest('/admin/suspended-members'),
      providesTags: ['moderation'],
    }),
  }),
});

/** Applies `change` to the pages of every cached feed whose filter passes `isAffected`. */
function changeFeeds(
  change: (pages: FeedPostPage[]) => void,
  isAffected: (filter: FeedFilter) => boolean = () => true,
): CacheChange {
  return (dispatch, getState) => {
    const filters = communityApi.util.selectCachedArgsForQuery(getState() as never, 'feedPages');
    for (const filter of filters.filter(isAffected)) {
      dispatch(communityApi.util.updateQueryData('feedPages', filter, ({ pages }) => change(pages)));
    }
  };
}

/** Changes a post wherever it is cached, without a refetch that could move the list. */
export function patchCachedPost(postId: string, changes: Partial<FeedPost>): CacheChange {
  return (dispatch, getState) => {
    changeFeeds((pages) => {
      const post = pages.flatMap((page) => page.items).find(({ id }) => id === postId);
      if (post) Object.assign(post, changes);
    })(dispatch, getState);
    dispatch(api.util.updateQueryData('getPost', { postId }, (post) => void Object.assign(post, changes)));
  };
}

/** Returns a post from whichever cached feed shows it. */
export function selectCachedPost(state: AppState, postId: string): FeedPost | undefined {
  return communityApi.util
    .selectCachedArgsForQuery(state as never, 'feedPages')
    .flatMap((filter) => flattenPages(communityApi.endpoints.feedPages.select(filter)(state as never).data))
    .find(({ id }) => id === postId);
}

/** Fetches a post again if a cached feed shows it. */
export function refreshCachedPost(postId: string): CacheChange {
  return (dispatch, getState) => {
    if (!selectCachedPost(getState(), postId)) return;
    void dispatch(api.endpoints.getPost.initiate({ postId }, { forceRefetch: true, subscribe: false }));
  };
}

export function removeCachedPost(postId: string): CacheChange {
  return changeFeeds((pages) => {
    for (const page of pages) page.items = page.items.filter(({ id }) => id !== postId);
  });
}

/** Puts the member's own new post at the top of Everyone and of her profile. */
export function prependCachedPost(post: FeedPost): CacheChange {
  return changeFeeds(
    (pages) => {
      const isCached = pages.some((page) => page.items.some(({ id }) => id === post.id));
      if (!isCached) pages[0]?.items.unshift(post);
    },
    (filter) => ('scope' in filter ? filter.scope === 'everyone' : filter.authorId === post.author.id),
  );
}

// A feed has many pages, so a change to one post never invalidates the whole `feed` tag.
api.enhanceEndpoints({
  endpoints: {
    getPost: {
      providesTags: (_result, _error, { postId }) => [getPostTag(postId)],
      async onQueryStarted({ postId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(patchCachedPost(postId, result.data));
      },
    },
    setLike: { invalidatesTags: [] },
    reportPost: { invalidatesTags: [] },
    reportComment: { invalidatesTags: [] },
    createComment: { invalidatesTags: (_result, _error, { postId }) => [getPostTag(postId)] },
    deleteComment: { invalidatesTags: [] },
    deletePost: { invalidatesTags: ['members'] },
    followMember: { invalidatesTags: ['members', 'feed'] },
    unfollowMember: { invalidatesTags: ['members', 'feed'] },
    blockMember: { invalidatesTags: ['members', 'feed'] },
    unblockMember: { invalidatesTags: ['members', 'feed'] },
    moderatePost: { invalidatesTags: ['moderation', 'feed'] },
    moderateComment: { invalidatesTags: ['moderation', 'feed'] },
    setMemberSuspension: { invalidatesTags: ['moderation', 'feed'] },
  },
});
