import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "sync",
  "profile",
  "auth",
  "accounts",
  "realtime",
  "feed",
  "members",
  "moderation",
  "liveSessions",
  "recipes",
  "recipeFavourites",
  "analyser",
  "plan",
  "packages",
  "videos",
  "foods",
  "billing",
  "points",
  "media",
  "health",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getSyncState: build.query<GetSyncStateApiResponse, GetSyncStateApiArg>({
        query: () => ({ url: `/sync` }),
        providesTags: ["sync"],
      }),
      pushFoodRecords: build.mutation<
        PushFoodRecordsApiResponse,
        PushFoodRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/food`,
          method: "PUT",
          body: queryArg.foodRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullFoodRecords: build.query<
        PullFoodRecordsApiResponse,
        PullFoodRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/food`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushMyFoodRecords: build.mutation<
        PushMyFoodRecordsApiResponse,
        PushMyFoodRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/my_food`,
          method: "PUT",
          body: queryArg.myFoodRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullMyFoodRecords: build.query<
        PullMyFoodRecordsApiResponse,
        PullMyFoodRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/my_food`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushWorkoutRecords: build.mutation<
        PushWorkoutRecordsApiResponse,
        PushWorkoutRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/workout`,
          method: "PUT",
          body: queryArg.workoutRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullWorkoutRecords: build.query<
        PullWorkoutRecordsApiResponse,
        PullWorkoutRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/workout`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushPlanDayRecords: build.mutation<
        PushPlanDayRecordsApiResponse,
        PushPlanDayRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/plan_day`,
          method: "PUT",
          body: queryArg.planDayRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullPlanDayRecords: build.query<
        PullPlanDayRecordsApiResponse,
        PullPlanDayRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/plan_day`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushRouteRecords: build.mutation<
        PushRouteRecordsApiResponse,
        PushRouteRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/route`,
          method: "PUT",
          body: queryArg.routeRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullRouteRecords: build.query<
        PullRouteRecordsApiResponse,
        PullRouteRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/route`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushWalkRecords: build.mutation<
        PushWalkRecordsApiResponse,
        PushWalkRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/walk`,
          method: "PUT",
          body: queryArg.walkRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullWalkRecords: build.query<
        PullWalkRecordsApiResponse,
        PullWalkRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/walk`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushWaterRecords: build.mutation<
        PushWaterRecordsApiResponse,
        PushWaterRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/water`,
          method: "PUT",
          body: queryArg.waterRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullWaterRecords: build.query<
        PullWaterRecordsApiResponse,
        PullWaterRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/water`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushWeightRecords: build.mutation<
        PushWeightRecordsApiResponse,
        PushWeightRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/weight`,
          method: "PUT",
          body: queryArg.weightRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullWeightRecords: build.query<
        PullWeightRecordsApiResponse,
        PullWeightRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/weight`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushFastRecords: build.mutation<
        PushFastRecordsApiResponse,
        PushFastRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/fast`,
          method: "PUT",
          body: queryArg.fastRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullFastRecords: build.query<
        PullFastRecordsApiResponse,
        PullFastRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/fast`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      pushStepsRecords: build.mutation<
        PushStepsRecordsApiResponse,
        PushStepsRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/steps`,
          method: "PUT",
          body: queryArg.stepsRecordBatch,
        }),
        invalidatesTags: ["sync"],
      }),
      pullStepsRecords: build.query<
        PullStepsRecordsApiResponse,
        PullStepsRecordsApiArg
      >({
        query: (queryArg) => ({
          url: `/sync/steps`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["sync"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/me/profile` }),
        providesTags: ["profile"],
      }),
      saveProfile: build.mutation<SaveProfileApiResponse, SaveProfileApiArg>({
        query: (queryArg) => ({
          url: `/me/profile`,
          method: "PUT",
          body: queryArg.profileInput,
        }),
        invalidatesTags: ["profile"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/me/profile`,
          method: "PATCH",
          body: queryArg.profilePatch,
        }),
        invalidatesTags: ["profile"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["auth"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["accounts"],
      }),
      createExportLink: build.mutation<
        CreateExportLinkApiResponse,
        CreateExportLinkApiArg
      >({
        query: () => ({ url: `/me/export`, method: "POST" }),
        invalidatesTags: ["accounts"],
      }),
      downloadExport: build.query<
        DownloadExportApiResponse,
        DownloadExportApiArg
      >({
        query: (queryArg) => ({
          url: `/exports/${encodeURIComponent(String(queryArg.sessionId))}`,
          params: {
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ["accounts"],
      }),
      describeSocket: build.query<
        DescribeSocketApiResponse,
        DescribeSocketApiArg
      >({
        query: () => ({ url: `/ws` }),
        providesTags: ["realtime"],
      }),
      listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          params: {
            scope: queryArg.scope,
            authorId: queryArg.authorId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["feed"],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          method: "POST",
          body: queryArg.postInput,
        }),
        invalidatesTags: ["feed"],
      }),
      getPost: build.query<GetPostApiResponse, GetPostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        }),
        providesTags: ["feed"],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["feed"],
      }),
      setLike: build.mutation<SetLikeApiResponse, SetLikeApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/like`,
          method: "PUT",
          body: queryArg.likeInput,
        }),
        invalidatesTags: ["feed"],
      }),
      reportPost: build.mutation<ReportPostApiResponse, ReportPostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/reports`,
          method: "POST",
          body: queryArg.reportInput,
        }),
        invalidatesTags: ["feed"],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/comments`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["feed"],
      }),
      createComment: build.mutation<
        CreateCommentApiResponse,
        CreateCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/comments`,
          method: "POST",
          body: queryArg.commentInput,
        }),
        invalidatesTags: ["feed"],
      }),
      deleteComment: build.mutation<
        DeleteCommentApiResponse,
        DeleteCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.commentId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["feed"],
      }),
      reportComment: build.mutation<
        ReportCommentApiResponse,
        ReportCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/comments/${encodeURIComponent(String(queryArg.commentId))}/reports`,
          method: "POST",
          body: queryArg.reportInput,
        }),
        invalidatesTags: ["feed"],
      }),
      getMemberProfile: build.query<
        GetMemberProfileApiResponse,
        GetMemberProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/members/${encodeURIComponent(String(queryArg.memberId))}`,
        }),
        providesTags: ["members"],
      }),
      followMember: build.mutation<FollowMemberApiResponse, FollowMemberApiArg>(
        {
          query: (queryArg) => ({
            url: `/me/follows/${encodeURIComponent(String(queryArg.memberId))}`,
            method: "PUT",
          }),
          invalidatesTags: ["members"],
        },
      ),
      unfollowMember: build.mutation<
        UnfollowMemberApiResponse,
        UnfollowMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/me/follows/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["members"],
      }),
      listBlockedMembers: build.query<
        ListBlockedMembersApiResponse,
        ListBlockedMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["members"],
      }),
      blockMember: build.mutation<BlockMemberApiResponse, BlockMemberApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["members"],
      }),
      unblockMember: build.mutation<
        UnblockMemberApiResponse,
        UnblockMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.memberId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["members"],
      }),
      listModerationQueue: build.query<
        ListModerationQueueApiResponse,
        ListModerationQueueApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/moderation`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["moderation"],
      }),
      moderatePost: build.mutation<ModeratePostApiResponse, ModeratePostApiArg>(
        {
          query: (queryArg) => ({
            url: `/admin/posts/${encodeURIComponent(String(queryArg.postId))}/moderation`,
            method: "POST",
            body: queryArg.moderationInput,
          }),
          invalidatesTags: ["moderation"],
        },
      ),
      moderateComment: build.mutation<
        ModerateCommentApiResponse,
        ModerateCommentApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/comments/${encodeURIComponent(String(queryArg.commentId))}/moderation`,
          method: "POST",
          body: queryArg.moderationInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      listSuspendedMembers: build.query<
        ListSuspendedMembersApiResponse,
        ListSuspendedMembersApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/suspended-members`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["moderation"],
      }),
      setMemberSuspension: build.mutation<
        SetMemberSuspensionApiResponse,
        SetMemberSuspensionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/members/${encodeURIComponent(String(queryArg.memberId))}/suspension`,
          method: "PUT",
          body: queryArg.suspensionInput,
        }),
        invalidatesTags: ["moderation"],
      }),
      getNextLiveSession: build.query<
        GetNextLiveSessionApiResponse,
        GetNextLiveSessionApiArg
      >({
        query: () => ({ url: `/live-sessions/next` }),
        providesTags: ["liveSessions"],
      }),
      askQuestion: build.mutation<AskQuestionApiResponse, AskQuestionApiArg>({
        query: (queryArg) => ({
          url: `/live-sessions/${encodeURIComponent(String(queryArg.sessionId))}/questions`,
          method: "POST",
          body: queryArg.questionInput,
        }),
        invalidatesTags: ["liveSessions"],
      }),
      listMyQuestions: build.query<
        ListMyQuestionsApiResponse,
        ListMyQuestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/me/questions`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["liveSessions"],
      }),
      deleteQuestion: build.mutation<
        DeleteQuestionApiResponse,
        DeleteQuestionApiArg
      >({
        query: (queryArg) => ({
          url: `/me/questions/${encodeURIComponent(String(queryArg.questionId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["liveSessions"],
      }),
      listLiveSessions: build.query<
        ListLiveSessionsApiResponse,
        ListLiveSessionsApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/live-sessions`,
          params: {
            period: queryArg.period,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["liveSessions"],
      }),
      getLiveSession: build.query<
        GetLiveSessionApiResponse,
        GetLiveSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/live-sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
        }),
        providesTags: ["liveSessions"],
      }),
      saveLiveSession: build.mutation<
        SaveLiveSessionApiResponse,
        SaveLiveSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/live-sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: "PUT",
          body: queryArg.liveSessionInput,
        }),
        invalidatesTags: ["liveSessions"],
      }),
      startLiveSession: build.mutation<
        StartLiveSessionApiResponse,
        StartLiveSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/live-sessions/${encodeURIComponent(String(queryArg.sessionId))}/start`,
          method: "POST",
        }),
        invalidatesTags: ["liveSessions"],
      }),
      endLiveSession: build.mutation<
        EndLiveSessionApiResponse,
        EndLiveSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/live-sessions/${encodeURIComponent(String(queryArg.sessionId))}/end`,
          method: "POST",
        }),
        invalidatesTags: ["liveSessions"],
      }),
      cancelLiveSession: build.mutation<
        CancelLiveSessionApiResponse,
        CancelLiveSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/live-sessions/${encodeURIComponent(String(queryArg.sessionId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["liveSessions"],
      }),
      listSessionQuestions: build.query<
        ListSessionQuestionsApiResponse,
        ListSessionQuestionsApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/live-sessions/${encodeURIComponent(String(queryArg.sessionId))}/questions`,
          params: {
            state: queryArg.state,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["liveSessions"],
      }),
      reviewQuestion: build.mutation<
        ReviewQuestionApiResponse,
        ReviewQuestionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/questions/${encodeURIComponent(String(queryArg.questionId))}`,
          method: "PUT",
          body: queryArg.questionReview,
        }),
        invalidatesTags: ["liveSessions"],
      }),
      listRecipes: build.query<ListRecipesApiResponse, ListRecipesApiArg>({
        query: (queryArg) => ({
          url: `/recipes`,
          params: {
            query: queryArg.query,
            category: queryArg.category,
            diet: queryArg.diet,
            maxMinutes: queryArg.maxMinutes,
            maxKcal: queryArg.maxKcal,
            highProtein: queryArg.highProtein,
            favourites: queryArg.favourites,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["recipes"],
      }),
      getRecipe: build.query<GetRecipeApiResponse, GetRecipeApiArg>({
        query: (queryArg) => ({
          url: `/recipes/${encodeURIComponent(String(queryArg.recipeId))}`,
        }),
        providesTags: ["recipes"],
      }),
      getRecipeImage: build.query<
        GetRecipeImageApiResponse,
        GetRecipeImageApiArg
      >({
        query: (queryArg) => ({
          url: `/recipes/${encodeURIComponent(String(queryArg.recipeId))}/image`,
        }),
        providesTags: ["recipes"],
      }),
      listAdminRecipes: build.query<
        ListAdminRecipesApiResponse,
        ListAdminRecipesApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/recipes`,
          params: {
            query: queryArg.query,
            published: queryArg.published,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["recipes"],
      }),
      saveRecipe: build.mutation<SaveRecipeApiResponse, SaveRecipeApiArg>({
        query: (queryArg) => ({
          url: `/admin/recipes/${encodeURIComponent(String(queryArg.recipeId))}`,
          method: "PUT",
          body: queryArg.recipeInput,
        }),
        invalidatesTags: ["recipes"],
      }),
      calculateRecipeNutrition: build.mutation<
        CalculateRecipeNutritionApiResponse,
        CalculateRecipeNutritionApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/recipe-nutrition`,
          method: "POST",
          body: queryArg.recipeNutritionInput,
        }),
        invalidatesTags: ["recipes"],
      }),
      listFavouriteRecipes: build.query<
        ListFavouriteRecipesApiResponse,
        ListFavouriteRecipesApiArg
      >({
        query: () => ({ url: `/me/favourite-recipes` }),
        providesTags: ["recipeFavourites"],
      }),
      addFavouriteRecipe: build.mutation<
        AddFavouriteRecipeApiResponse,
        AddFavouriteRecipeApiArg
      >({
        query: (queryArg) => ({
          url: `/me/favourite-recipes/${encodeURIComponent(String(queryArg.recipeId))}`,
          method: "PUT",
        }),
        invalidatesTags: ["recipeFavourites"],
      }),
      removeFavouriteRecipe: build.mutation<
        RemoveFavouriteRecipeApiResponse,
        RemoveFavouriteRecipeApiArg
      >({
        query: (queryArg) => ({
          url: `/me/favourite-recipes/${encodeURIComponent(String(queryArg.recipeId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["recipeFavourites"],
      }),
      analyseMeal: build.mutation<AnalyseMealApiResponse, AnalyseMealApiArg>({
        query: (queryArg) => ({
          url: `/food/analyse`,
          method: "POST",
          body: queryArg.mealAnalysisRequest,
        }),
        invalidatesTags: ["analyser"],
      }),
      getPlan: build.query<GetPlanApiResponse, GetPlanApiArg>({
        query: () => ({ url: `/plan` }),
        providesTags: ["plan"],
      }),
      startPlanCycle: build.mutation<
        StartPlanCycleApiResponse,
        StartPlanCycleApiArg
      >({
        query: () => ({ url: `/plan/cycles`, method: "POST" }),
        invalidatesTags: ["plan"],
      }),
      listPackages: build.query<ListPackagesApiResponse, ListPackagesApiArg>({
        query: (queryArg) => ({
          url: `/packages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["packages"],
      }),
      getPackage: build.query<GetPackageApiResponse, GetPackageApiArg>({
        query: (queryArg) => ({
          url: `/packages/${encodeURIComponent(String(queryArg.packageId))}`,
        }),
        providesTags: ["packages"],
      }),
      listAdminPackages: build.query<
        ListAdminPackagesApiResponse,
        ListAdminPackagesApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/packages`,
          params: {
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["packages"],
      }),
      savePackage: build.mutation<SavePackageApiResponse, SavePackageApiArg>({
        query: (queryArg) => ({
          url: `/admin/packages/${encodeURIComponent(String(queryArg.packageId))}`,
          method: "PUT",
          body: queryArg.packageInput,
        }),
        invalidatesTags: ["packages"],
      }),
      listVideos: build.query<ListVideosApiResponse, ListVideosApiArg>({
        query: (queryArg) => ({
          url: `/videos`,
          params: {
            query: queryArg.query,
            category: queryArg.category,
            level: queryArg.level,
            minDurationSec: queryArg.minDurationSec,
            maxDurationSec: queryArg.maxDurationSec,
            premium: queryArg.premium,
            lowImpact: queryArg.lowImpact,
            favourites: queryArg.favourites,
            ids: queryArg.ids,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["videos"],
      }),
      getVideo: build.query<GetVideoApiResponse, GetVideoApiArg>({
        query: (queryArg) => ({
          url: `/videos/${encodeURIComponent(String(queryArg.videoId))}`,
        }),
        providesTags: ["videos"],
      }),
      addFavourite: build.mutation<AddFavouriteApiResponse, AddFavouriteApiArg>(
        {
          query: (queryArg) => ({
            url: `/videos/${encodeURIComponent(String(queryArg.videoId))}/favourite`,
            method: "PUT",
          }),
          invalidatesTags: ["videos"],
        },
      ),
      removeFavourite: build.mutation<
        RemoveFavouriteApiResponse,
        RemoveFavouriteApiArg
      >({
        query: (queryArg) => ({
          url: `/videos/${encodeURIComponent(String(queryArg.videoId))}/favourite`,
          method: "DELETE",
        }),
        invalidatesTags: ["videos"],
      }),
      streamVideo: build.query<StreamVideoApiResponse, StreamVideoApiArg>({
        query: (queryArg) => ({
          url: `/videos/${encodeURIComponent(String(queryArg.videoId))}/stream`,
          params: {
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ["videos"],
      }),
      getVideoThumbnail: build.query<
        GetVideoThumbnailApiResponse,
        GetVideoThumbnailApiArg
      >({
        query: (queryArg) => ({
          url: `/videos/${encodeURIComponent(String(queryArg.videoId))}/thumbnail`,
        }),
        providesTags: ["videos"],
      }),
      getExerciseStill: build.query<
        GetExerciseStillApiResponse,
        GetExerciseStillApiArg
      >({
        query: (queryArg) => ({
          url: `/exercises/${encodeURIComponent(String(queryArg.slug))}/still`,
        }),
        providesTags: ["videos"],
      }),
      listAdminVideos: build.query<
        ListAdminVideosApiResponse,
        ListAdminVideosApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/videos`,
          params: {
            statuses: queryArg.statuses,
            query: queryArg.query,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["videos"],
      }),
      getAdminVideo: build.query<GetAdminVideoApiResponse, GetAdminVideoApiArg>(
        {
          query: (queryArg) => ({
            url: `/admin/videos/${encodeURIComponent(String(queryArg.videoId))}`,
          }),
          providesTags: ["videos"],
        },
      ),
      updateVideo: build.mutation<UpdateVideoApiResponse, UpdateVideoApiArg>({
        query: (queryArg) => ({
          url: `/admin/videos/${encodeURIComponent(String(queryArg.videoId))}`,
          method: "PUT",
          body: queryArg.videoInput,
        }),
        invalidatesTags: ["videos"],
      }),
      deleteVideo: build.mutation<DeleteVideoApiResponse, DeleteVideoApiArg>({
        query: (queryArg) => ({
          url: `/admin/videos/${encodeURIComponent(String(queryArg.videoId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["videos"],
      }),
      uploadVideo: build.mutation<UploadVideoApiResponse, UploadVideoApiArg>({
        query: (queryArg) => ({
          url: `/admin/videos/${encodeURIComponent(String(queryArg.videoId))}/file`,
          method: "PUT",
          body: queryArg.body,
          params: {
            title: queryArg.title,
          },
        }),
        invalidatesTags: ["videos"],
      }),
      publishVideo: build.mutation<PublishVideoApiResponse, PublishVideoApiArg>(
        {
          query: (queryArg) => ({
            url: `/admin/videos/${encodeURIComponent(String(queryArg.videoId))}/publish`,
            method: "POST",
          }),
          invalidatesTags: ["videos"],
        },
      ),
      unpublishVideo: build.mutation<
        UnpublishVideoApiResponse,
        UnpublishVideoApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/videos/${encodeURIComponent(String(queryArg.videoId))}/unpublish`,
          method: "POST",
        }),
        invalidatesTags: ["videos"],
      }),
      searchFoods: build.query<SearchFoodsApiResponse, SearchFoodsApiArg>({
        query: (queryArg) => ({
          url: `/foods`,
          params: {
            query: queryArg.query,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["foods"],
      }),
      getEntitlement: build.query<
        GetEntitlementApiResponse,
        GetEntitlementApiArg
      >({
        query: () => ({ url: `/me/entitlement` }),
        providesTags: ["billing"],
      }),
      getProductCatalogue: build.query<
        GetProductCatalogueApiResponse,
        GetProductCatalogueApiArg
      >({
        query: () => ({ url: `/billing/products` }),
        providesTags: ["billing"],
      }),
      submitPurchaseEvent: build.mutation<
        SubmitPurchaseEventApiResponse,
        SubmitPurchaseEventApiArg
      >({
        query: (queryArg) => ({
          url: `/billing/events`,
          method: "POST",
          body: queryArg.signedPurchaseEvent,
        }),
        invalidatesTags: ["billing"],
      }),
      reservePoints: build.mutation<
        ReservePointsApiResponse,
        ReservePointsApiArg
      >({
        query: (queryArg) => ({
          url: `/packages/${encodeURIComponent(String(queryArg.packageId))}/reservation`,
          method: "PUT",
        }),
        invalidatesTags: ["billing"],
      }),
      releasePoints: build.mutation<
        ReleasePointsApiResponse,
        ReleasePointsApiArg
      >({
        query: (queryArg) => ({
          url: `/packages/${encodeURIComponent(String(queryArg.packageId))}/reservation`,
          method: "DELETE",
        }),
        invalidatesTags: ["billing"],
      }),
      getPoints: build.query<GetPointsApiResponse, GetPointsApiArg>({
        query: () => ({ url: `/points` }),
        providesTags: ["points"],
      }),
      listActiveDays: build.query<
        ListActiveDaysApiResponse,
        ListActiveDaysApiArg
      >({
        query: (queryArg) => ({
          url: `/points/active-days`,
          params: {
            since: queryArg.since,
          },
        }),
        providesTags: ["points"],
      }),
      listLedgerEntries: build.query<
        ListLedgerEntriesApiResponse,
        ListLedgerEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/points/ledger`,
          params: {
            refId: queryArg.refId,
            limit: queryArg.limit,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["points"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["media"],
      }),
      getMedia: build.query<GetMediaApiResponse, GetMediaApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}`,
        }),
        providesTags: ["media"],
      }),
      getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/file`,
          params: {
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ["media"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["auth"],
      }),
      signInWithProvider: build.mutation<
        SignInWithProviderApiResponse,
        SignInWithProviderApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/social`,
          method: "POST",
          body: queryArg.socialSignIn,
        }),
        invalidatesTags: ["auth"],
      }),
      renewSession: build.mutation<RenewSessionApiResponse, RenewSessionApiArg>(
        {
          query: () => ({ url: `/auth/renew`, method: "POST" }),
          invalidatesTags: ["auth"],
        },
      ),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      requestEmailChange: build.mutation<
        RequestEmailChangeApiResponse,
        RequestEmailChangeApiArg
      >({
        query: (queryArg) => ({
          url: `/me/email/code`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      changeEmail: build.mutation<ChangeEmailApiResponse, ChangeEmailApiArg>({
        query: (queryArg) => ({
          url: `/me/email`,
          method: "PUT",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["auth"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: ["health"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetSyncStateApiResponse =
  /** status 200 Successful Response */ SyncState;
export type GetSyncStateApiArg = void;
export type PushFoodRecordsApiResponse =
  /** status 200 Successful Response */ FoodRecordBatch;
export type PushFoodRecordsApiArg = {
  foodRecordBatch: FoodRecordBatch;
};
export type PullFoodRecordsApiResponse =
  /** status 200 Successful Response */ FoodRecordPage;
export type PullFoodRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushMyFoodRecordsApiResponse =
  /** status 200 Successful Response */ MyFoodRecordBatch;
export type PushMyFoodRecordsApiArg = {
  myFoodRecordBatch: MyFoodRecordBatch;
};
export type PullMyFoodRecordsApiResponse =
  /** status 200 Successful Response */ MyFoodRecordPage;
export type PullMyFoodRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushWorkoutRecordsApiResponse =
  /** status 200 Successful Response */ WorkoutRecordBatch;
export type PushWorkoutRecordsApiArg = {
  workoutRecordBatch: WorkoutRecordBatch;
};
export type PullWorkoutRecordsApiResponse =
  /** status 200 Successful Response */ WorkoutRecordPage;
export type PullWorkoutRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushPlanDayRecordsApiResponse =
  /** status 200 Successful Response */ PlanDayRecordBatch;
export type PushPlanDayRecordsApiArg = {
  planDayRecordBatch: PlanDayRecordBatch;
};
export type PullPlanDayRecordsApiResponse =
  /** status 200 Successful Response */ PlanDayRecordPage;
export type PullPlanDayRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushRouteRecordsApiResponse =
  /** status 200 Successful Response */ RouteRecordBatch;
export type PushRouteRecordsApiArg = {
  routeRecordBatch: RouteRecordBatch;
};
export type PullRouteRecordsApiResponse =
  /** status 200 Successful Response */ RouteRecordPage;
export type PullRouteRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushWalkRecordsApiResponse =
  /** status 200 Successful Response */ WalkRecordBatch;
export type PushWalkRecordsApiArg = {
  walkRecordBatch: WalkRecordBatch;
};
export type PullWalkRecordsApiResponse =
  /** status 200 Successful Response */ WalkRecordPage;
export type PullWalkRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushWaterRecordsApiResponse =
  /** status 200 Successful Response */ WaterRecordBatch;
export type PushWaterRecordsApiArg = {
  waterRecordBatch: WaterRecordBatch;
};
export type PullWaterRecordsApiResponse =
  /** status 200 Successful Response */ WaterRecordPage;
export type PullWaterRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushWeightRecordsApiResponse =
  /** status 200 Successful Response */ WeightRecordBatch;
export type PushWeightRecordsApiArg = {
  weightRecordBatch: WeightRecordBatch;
};
export type PullWeightRecordsApiResponse =
  /** status 200 Successful Response */ WeightRecordPage;
export type PullWeightRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushFastRecordsApiResponse =
  /** status 200 Successful Response */ FastRecordBatch;
export type PushFastRecordsApiArg = {
  fastRecordBatch: FastRecordBatch;
};
export type PullFastRecordsApiResponse =
  /** status 200 Successful Response */ FastRecordPage;
export type PullFastRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type PushStepsRecordsApiResponse =
  /** status 200 Successful Response */ StepsRecordBatch;
export type PushStepsRecordsApiArg = {
  stepsRecordBatch: StepsRecordBatch;
};
export type PullStepsRecordsApiResponse =
  /** status 200 Successful Response */ StepsRecordPage;
export type PullStepsRecordsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetProfileApiResponse =
  /** status 200 Successful Response */ MemberProfile;
export type GetProfileApiArg = void;
export type SaveProfileApiResponse =
  /** status 200 Successful Response */ MemberProfile;
export type SaveProfileApiArg = {
  profileInput: ProfileInput;
};
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ MemberProfile;
export type UpdateProfileApiArg = {
  profilePatch: ProfilePatch;
};
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type CreateExportLinkApiResponse =
  /** status 200 Successful Response */ ExportLink;
export type CreateExportLinkApiArg = void;
export type DownloadExportApiResponse = unknown;
export type DownloadExportApiArg = {
  sessionId: string;
  expires?: number;
  signature?: string;
};
export type DescribeSocketApiResponse =
  /** status 200 Successful Response */ SocketEvent;
export type DescribeSocketApiArg = void;
export type ListPostsApiResponse =
  /** status 200 Successful Response */ FeedPostPage;
export type ListPostsApiArg = {
  scope?: FeedScope;
  authorId?: string | null;
  limit?: number;
  cursor?: string | null;
};
export type CreatePostApiResponse =
  /** status 200 Successful Response */ FeedPost;
export type CreatePostApiArg = {
  postInput: PostInput;
};
export type GetPostApiResponse = /** status 200 Successful Response */ FeedPost;
export type GetPostApiArg = {
  postId: string;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type SetLikeApiResponse =
  /** status 200 Successful Response */ LikeState;
export type SetLikeApiArg = {
  postId: string;
  likeInput: LikeInput;
};
export type ReportPostApiResponse = unknown;
export type ReportPostApiArg = {
  postId: string;
  reportInput: ReportInput;
};
export type ListCommentsApiResponse =
  /** status 200 Successful Response */ PostCommentPage;
export type ListCommentsApiArg = {
  postId: string;
  limit?: number;
  cursor?: string | null;
};
export type CreateCommentApiResponse = unknown;
export type CreateCommentApiArg = {
  postId: string;
  commentInput: CommentInput;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  commentId: string;
};
export type ReportCommentApiResponse = unknown;
export type ReportCommentApiArg = {
  commentId: string;
  reportInput: ReportInput;
};
export type GetMemberProfileApiResponse =
  /** status 200 Successful Response */ CommunityProfile;
export type GetMemberProfileApiArg = {
  memberId: string;
};
export type FollowMemberApiResponse = unknown;
export type FollowMemberApiArg = {
  memberId: string;
};
export type UnfollowMemberApiResponse = unknown;
export type UnfollowMemberApiArg = {
  memberId: string;
};
export type ListBlockedMembersApiResponse =
  /** status 200 Successful Response */ CommunityMemberPage;
export type ListBlockedMembersApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type BlockMemberApiResponse = unknown;
export type BlockMemberApiArg = {
  memberId: string;
};
export type UnblockMemberApiResponse = unknown;
export type UnblockMemberApiArg = {
  memberId: string;
};
export type ListModerationQueueApiResponse =
  /** status 200 Successful Response */ ModerationItemPage;
export type ListModerationQueueApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type ModeratePostApiResponse = unknown;
export type ModeratePostApiArg = {
  postId: string;
  moderationInput: ModerationInput;
};
export type ModerateCommentApiResponse = unknown;
export type ModerateCommentApiArg = {
  commentId: string;
  moderationInput: ModerationInput;
};
export type ListSuspendedMembersApiResponse =
  /** status 200 Successful Response */ CommunityMemberPage;
export type ListSuspendedMembersApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type SetMemberSuspensionApiResponse = unknown;
export type SetMemberSuspensionApiArg = {
  memberId: string;
  suspensionInput: SuspensionInput;
};
export type GetNextLiveSessionApiResponse =
  /** status 200 Successful Response */ NextLiveSession;
export type GetNextLiveSessionApiArg = void;
export type AskQuestionApiResponse = unknown;
export type AskQuestionApiArg = {
  sessionId: string;
  questionInput: QuestionInput;
};
export type ListMyQuestionsApiResponse =
  /** status 200 Successful Response */ QuestionPage;
export type ListMyQuestionsApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type DeleteQuestionApiResponse = unknown;
export type DeleteQuestionApiArg = {
  questionId: string;
};
export type ListLiveSessionsApiResponse =
  /** status 200 Successful Response */ LiveSessionPage;
export type ListLiveSessionsApiArg = {
  period?: "upcoming" | "past";
  limit?: number;
  cursor?: string | null;
};
export type GetLiveSessionApiResponse =
  /** status 200 Successful Response */ LiveSessionDetails;
export type GetLiveSessionApiArg = {
  sessionId: string;
};
export type SaveLiveSessionApiResponse = unknown;
export type SaveLiveSessionApiArg = {
  sessionId: string;
  liveSessionInput: LiveSessionInput;
};
export type StartLiveSessionApiResponse = unknown;
export type StartLiveSessionApiArg = {
  sessionId: string;
};
export type EndLiveSessionApiResponse = unknown;
export type EndLiveSessionApiArg = {
  sessionId: string;
};
export type CancelLiveSessionApiResponse = unknown;
export type CancelLiveSessionApiArg = {
  sessionId: string;
};
export type ListSessionQuestionsApiResponse =
  /** status 200 Successful Response */ QuestionPage;
export type ListSessionQuestionsApiArg = {
  sessionId: string;
  state?: QuestionState;
  limit?: number;
  cursor?: string | null;
};
export type ReviewQuestionApiResponse = unknown;
export type ReviewQuestionApiArg = {
  questionId: string;
  questionReview: QuestionReview;
};
export type ListRecipesApiResponse =
  /** status 200 Successful Response */ RecipePage;
export type ListRecipesApiArg = {
  query?: string;
  category?: RecipeCategory | null;
  diet?: Diet | null;
  maxMinutes?: number | null;
  maxKcal?: number | null;
  highProtein?: boolean;
  favourites?: boolean;
  limit?: number;
  cursor?: string | null;
};
export type GetRecipeApiResponse =
  /** status 200 Successful Response */ RecipeDetail;
export type GetRecipeApiArg = {
  recipeId: string;
};
export type GetRecipeImageApiResponse = unknown;
export type GetRecipeImageApiArg = {
  recipeId: string;
};
export type ListAdminRecipesApiResponse =
  /** status 200 Successful Response */ RecipePage;
export type ListAdminRecipesApiArg = {
  query?: string;
  published?: boolean | null;
  limit?: number;
  cursor?: string | null;
};
export type SaveRecipeApiResponse =
  /** status 200 Successful Response */ RecipeDetail;
export type SaveRecipeApiArg = {
  recipeId: string;
  recipeInput: RecipeInput;
};
export type CalculateRecipeNutritionApiResponse =
  /** status 200 Successful Response */ RecipeNutrition;
export type CalculateRecipeNutritionApiArg = {
  recipeNutritionInput: RecipeNutritionInput;
};
export type ListFavouriteRecipesApiResponse =
  /** status 200 Successful Response */ FavouriteRecipeIds;
export type ListFavouriteRecipesApiArg = void;
export type AddFavouriteRecipeApiResponse = unknown;
export type AddFavouriteRecipeApiArg = {
  recipeId: string;
};
export type RemoveFavouriteRecipeApiResponse = unknown;
export type RemoveFavouriteRecipeApiArg = {
  recipeId: string;
};
export type AnalyseMealApiResponse =
  /** status 200 Successful Response */ MealAnalysis;
export type AnalyseMealApiArg = {
  mealAnalysisRequest: MealAnalysisRequest;
};
export type GetPlanApiResponse = /** status 200 Successful Response */ Plan;
export type GetPlanApiArg = void;
export type StartPlanCycleApiResponse =
  /** status 200 Successful Response */ Plan;
export type StartPlanCycleApiArg = void;
export type ListPackagesApiResponse =
  /** status 200 Successful Response */ PackagePage;
export type ListPackagesApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type GetPackageApiResponse =
  /** status 200 Successful Response */ PackageDetail;
export type GetPackageApiArg = {
  packageId: string;
};
export type ListAdminPackagesApiResponse =
  /** status 200 Successful Response */ PackagePage;
export type ListAdminPackagesApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type SavePackageApiResponse =
  /** status 200 Successful Response */ PackageSummary;
export type SavePackageApiArg = {
  packageId: string;
  packageInput: PackageInput;
};
export type ListVideosApiResponse =
  /** status 200 Successful Response */ VideoPage;
export type ListVideosApiArg = {
  query?: string;
  category?: Category | null;
  level?: Level | null;
  minDurationSec?: number | null;
  maxDurationSec?: number | null;
  premium?: boolean | null;
  /** Only low-impact videos. */
  lowImpact?: boolean;
  /** Only the member's favourites. */
  favourites?: boolean;
  /** Only these, even unpublished. */
  ids?: string[];
  limit?: number;
  cursor?: string | null;
};
export type GetVideoApiResponse =
  /** status 200 Successful Response */ VideoDetail;
export type GetVideoApiArg = {
  videoId: string;
};
export type AddFavouriteApiResponse = unknown;
export type AddFavouriteApiArg = {
  videoId: string;
};
export type RemoveFavouriteApiResponse = unknown;
export type RemoveFavouriteApiArg = {
  videoId: string;
};
export type StreamVideoApiResponse = unknown;
export type StreamVideoApiArg = {
  videoId: string;
  expires?: number;
  signature?: string;
};
export type GetVideoThumbnailApiResponse = unknown;
export type GetVideoThumbnailApiArg = {
  videoId: string;
};
export type GetExerciseStillApiResponse = unknown;
export type GetExerciseStillApiArg = {
  slug: string;
};
export type ListAdminVideosApiResponse =
  /** status 200 Successful Response */ AdminVideoPage;
export type ListAdminVideosApiArg = {
  statuses?: VideoStatus[] | null;
  query?: string;
  limit?: number;
  cursor?: string | null;
};
export type GetAdminVideoApiResponse =
  /** status 200 Successful Response */ AdminVideo;
export type GetAdminVideoApiArg = {
  videoId: string;
};
export type UpdateVideoApiResponse =
  /** status 200 Successful Response */ AdminVideo;
export type UpdateVideoApiArg = {
  videoId: string;
  videoInput: VideoInput;
};
export type DeleteVideoApiResponse = unknown;
export type DeleteVideoApiArg = {
  videoId: string;
};
export type UploadVideoApiResponse =
  /** status 202 Successful Response */ AdminVideo;
export type UploadVideoApiArg = {
  videoId: string;
  title: string;
  body: Blob;
};
export type PublishVideoApiResponse =
  /** status 200 Successful Response */ AdminVideo;
export type PublishVideoApiArg = {
  videoId: string;
};
export type UnpublishVideoApiResponse =
  /** status 200 Successful Response */ AdminVideo;
export type UnpublishVideoApiArg = {
  videoId: string;
};
export type SearchFoodsApiResponse =
  /** status 200 Successful Response */ FoodPage;
export type SearchFoodsApiArg = {
  query?: string;
  limit?: number;
  cursor?: string;
};
export type GetEntitlementApiResponse =
  /** status 200 Successful Response */ Entitlement;
export type GetEntitlementApiArg = void;
export type GetProductCatalogueApiResponse =
  /** status 200 Successful Response */ ProductCatalogue;
export type GetProductCatalogueApiArg = void;
export type SubmitPurchaseEventApiResponse = unknown;
export type SubmitPurchaseEventApiArg = {
  signedPurchaseEvent: SignedPurchaseEvent;
};
export type ReservePointsApiResponse =
  /** status 200 Successful Response */ Reservation;
export type ReservePointsApiArg = {
  packageId: string;
};
export type ReleasePointsApiResponse = unknown;
export type ReleasePointsApiArg = {
  packageId: string;
};
export type GetPointsApiResponse =
  /** status 200 Successful Response */ PointsSummary;
export type GetPointsApiArg = void;
export type ListActiveDaysApiResponse =
  /** status 200 Successful Response */ ActiveDayList;
export type ListActiveDaysApiArg = {
  since: string;
};
export type ListLedgerEntriesApiResponse =
  /** status 200 Successful Response */ PointsLedgerPage;
export type ListLedgerEntriesApiArg = {
  refId?: string | null;
  limit?: number;
  cursor?: string | null;
};
export type UploadMediaApiResponse =
  /** status 200 Successful Response */ MediaLink;
export type UploadMediaApiArg = {
  body: {
    id: string;
    purpose: "meal" | "post" | "share" | "avatar" | "recipe";
    file: Blob;
  };
};
export type GetMediaApiResponse =
  /** status 200 Successful Response */ MediaLink;
export type GetMediaApiArg = {
  mediaId: string;
};
export type GetMediaFileApiResponse = unknown;
export type GetMediaFileApiArg = {
  mediaId: string;
  expires?: number;
  signature?: string;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ AuthSession;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type SignInWithProviderApiResponse =
  /** status 200 Successful Response */ AuthSession;
export type SignInWithProviderApiArg = {
  socialSignIn: SocialSignIn;
};
export type RenewSessionApiResponse =
  /** status 200 Successful Response */ AuthSession;
export type RenewSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type RequestEmailChangeApiResponse = unknown;
export type RequestEmailChangeApiArg = {
  codeRequest: CodeRequest;
};
export type ChangeEmailApiResponse =
  /** status 200 Successful Response */ Account;
export type ChangeEmailApiArg = {
  codeVerification: CodeVerification;
};
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ Readiness;
export type GetReadinessApiArg = void;
export type SyncState = {
  epoch: string;
  cursors: {
    [key: string]: string;
  };
};
export type FieldError = {
  path: string;
  message: string;
  minimum?: number | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: FieldError[] | null;
  recordIndex?: number | null;
};
export type Meal = "breakfast" | "lunch" | "dinner" | "snack";
export type FoodSource = "photo" | "manual" | "recipe";
export type FoodGroup =
  | "bakery"
  | "dairy_and_eggs"
  | "dishes"
  | "drinks"
  | "fish"
  | "fruit_and_nuts"
  | "grains_and_pulses"
  | "meat"
  | "snacks_and_sweets"
  | "store_cupboard"
  | "vegetables"
  | "other";
export type FoodRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  name: string;
  grams: number | null;
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
  date: string;
  meal: Meal;
  source: FoodSource;
  at: string | null;
  mediaId: string | null;
  aiConfidence: number | null;
  foodId: string | null;
  foodGroup: FoodGroup | null;
  recipeId: string | null;
  portionLabel: string | null;
  portionCount: number | null;
};
export type Tombstone = {
  id: string;
  updatedAt: string;
  isDeleted: true;
};
export type FoodRecordBatch = {
  records: (FoodRecord | Tombstone)[];
};
export type FoodRecordPage = {
  items: (FoodRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type MyFoodRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  name: string;
  grams: number | null;
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
};
export type MyFoodRecordBatch = {
  records: (MyFoodRecord | Tombstone)[];
};
export type MyFoodRecordPage = {
  items: (MyFoodRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type DifficultyRating = "too_easy" | "right" | "too_hard";
export type WorkoutRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  videoId: string;
  planDayId: string | null;
  /** The member's local date at `startedAt`. */
  date: string;
  startedAt: string;
  /** Distinct seconds played. */
  completedSec: number;
  /** For display. The server checks `completedSec` itself. */
  completed: boolean;
  kcalBurned: number;
  /** The video's title at the time. */
  title: string;
  rating: DifficultyRating | null;
};
export type WorkoutRecordBatch = {
  records: (WorkoutRecord | Tombstone)[];
};
export type WorkoutRecordPage = {
  items: (WorkoutRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type DayOutcome = "done" | "skipped";
export type PlanDayRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  date: string;
  state: DayOutcome;
};
export type PlanDayRecordBatch = {
  records: (PlanDayRecord | Tombstone)[];
};
export type PlanDayRecordPage = {
  items: (PlanDayRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type RoutePoint = {
  lat: number;
  lng: number;
  /** Elevation in metres. */
  ele?: number | null;
};
export type RouteRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  name: string;
  points: RoutePoint[];
  distanceM: number;
  createdAt: string | null;
};
export type RouteRecordBatch = {
  records: (RouteRecord | Tombstone)[];
};
export type RouteRecordPage = {
  items: (RouteRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type WalkMode = "route" | "free";
export type TrackPoint = {
  lat: number;
  lng: number;
  /** Elevation in metres. */
  ele?: number | null;
  /** Milliseconds since the Unix epoch. */
  t: number;
  /** Set when the path from the previous point was not recorded. */
  breakBefore?: ("gap" | "pause") | null;
};
export type WalkRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  date: string;
  startedAt: string | null;
  mode: WalkMode;
  routeId: string | null;
  routeName: string | null;
  track: TrackPoint[];
  distanceM: number;
  durationSec: number;
  elevationGainM: number;
  steps: number;
  areStepsEstimated: boolean;
  shareMediaId: string | null;
};
export type WalkRecordBatch = {
  records: (WalkRecord | Tombstone)[];
};
export type WalkRecordPage = {
  items: (WalkRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type WaterRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  at: string;
  date: string;
  ml: number;
};
export type WaterRecordBatch = {
  records: (WaterRecord | Tombstone)[];
};
export type WaterRecordPage = {
  items: (WaterRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type WeightRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  at: string;
  date: string;
  weightKg: number;
};
export type WeightRecordBatch = {
  records: (WeightRecord | Tombstone)[];
};
export type WeightRecordPage = {
  items: (WeightRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type FastState = "active" | "completed" | "broken";
export type FastRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  startAt: string;
  endAt: string | null;
  /** The member's local date at `startAt`. Defaults to its UTC date. */
  date: string;
  targetHours: number;
  /** As of `updatedAt`. The timestamps give the current state. */
  state: FastState;
};
export type FastRecordBatch = {
  records: (FastRecord | Tombstone)[];
};
export type FastRecordPage = {
  items: (FastRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type StepSource = "health_store" | "device";
export type StepsRecord = {
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  date: string;
  steps: number;
  source: StepSource;
  /** Counted only while the app was open. */
  isPartial: boolean;
};
export type StepsRecordBatch = {
  records: (StepsRecord | Tombstone)[];
};
export type StepsRecordPage = {
  items: (StepsRecord | Tombstone)[];
  nextCursor: string;
  hasMore: boolean;
};
export type Goal = "fat_burn" | "core" | "full_body" | "mobility";
export type Level = "beginner" | "intermediate" | "advanced";
export type UnitSystem = "metric" | "imperial";
export type DatedTargets = {
  kcalTarget: number;
  proteinTargetG: number;
  carbTargetG: number;
  fatTargetG: number;
  waterTargetMl: number;
  effectiveDate: string;
};
export type MemberProfile = {
  kcalTarget: number;
  proteinTargetG: number;
  carbTargetG: number;
  fatTargetG: number;
  waterTargetMl: number;
  displayName: string;
  timeZone: string;
  goal: Goal;
  level: Level;
  heightCm: number;
  weightKg: number;
  targetWeightKg: number;
  birthYear: number;
  kcalOverride: number | null;
  unitSystem: UnitSystem;
  lowImpact: boolean;
  isPregnantOrBreastfeeding: boolean;
  reminderIntervalMin: number;
  waterRemindersEnabled: boolean;
  healthSync: boolean;
  acceptedGuidelines: boolean;
  acceptedFastingNotice: boolean;
  avatarMediaId: string | null;
  avatarUrl: string | null;
  recommendedKcalTarget: number;
  minKcalTarget: number;
  isFastingOffered: boolean;
  targetHistory: DatedTargets[];
};
export type ProfileInput = {
  displayName: string;
  timeZone: string;
  goal: Goal;
  level: Level;
  heightCm: number;
  weightKg: number;
  targetWeightKg: number;
  birthYear: number;
  waterTargetMl: number;
  kcalOverride?: number | null;
  unitSystem?: UnitSystem;
  lowImpact?: boolean;
  isPregnantOrBreastfeeding?: boolean;
  reminderIntervalMin?: number;
  waterRemindersEnabled?: boolean;
  healthSync?: boolean;
  acceptedGuidelines?: boolean;
  acceptedFastingNotice?: boolean;
  avatarMediaId?: string | null;
};
export type ProfilePatch = {
  displayName?: string;
  timeZone?: string;
  goal?: Goal;
  level?: Level;
  heightCm?: number;
  weightKg?: number;
  targetWeightKg?: number;
  birthYear?: number;
  waterTargetMl?: number;
  kcalOverride?: number | null;
  unitSystem?: UnitSystem;
  lowImpact?: boolean;
  isPregnantOrBreastfeeding?: boolean;
  reminderIntervalMin?: number;
  waterRemindersEnabled?: boolean;
  healthSync?: boolean;
  acceptedGuidelines?: boolean;
  acceptedFastingNotice?: boolean;
  avatarMediaId?: string | null;
};
export type Role = "member" | "admin";
export type Account = {
  id: string;
  email: string;
  role: Role;
  displayName: string;
  avatarUrl: string | null;
  createdAt: string;
};
export type ExportLink = {
  url: string;
};
export type CommentEvent = {
  postId: string;
  authorId: string;
  type: "comment";
  commenterId: string;
};
export type LikeEvent = {
  postId: string;
  authorId: string;
  type: "like";
  likeCount: number;
};
export type PostHiddenEvent = {
  postId: string;
  authorId: string;
  type: "post.hidden";
};
export type PostNewEvent = {
  postId: string;
  authorId: string;
  type: "post.new";
  isAuthorFollowed: boolean;
};
export type QuestionEvent = {
  type: "question";
  sessionId: string;
  authorId: string;
};
export type ReadyEvent = {
  type: "ready";
};
export type SessionEvent = {
  type: "session.live" | "session.ended" | "session.updated";
  sessionId: string;
};
export type SocketEvent =
  | ({
      type: "comment";
    } & CommentEvent)
  | ({
      type: "like";
    } & LikeEvent)
  | ({
      type: "post.hidden";
    } & PostHiddenEvent)
  | ({
      type: "post.new";
    } & PostNewEvent)
  | ({
      type: "question";
    } & QuestionEvent)
  | ({
      type: "ready";
    } & ReadyEvent)
  | ({
      type: "session.ended";
    } & SessionEvent)
  | ({
      type: "session.live";
    } & SessionEvent)
  | ({
      type: "session.updated";
    } & SessionEvent);
export type CommunityMember = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  isCoach: boolean;
};
export type WalkAchievement = {
  type: "walk";
  distanceM: number;
  durationSec: number;
  elevationGainM: number;
};
export type WeightAchievement = {
  type: "weight";
  changeKg: number;
  dayCount: number;
};
export type WorkoutAchievement = {
  type: "workout";
  videoId: string;
  title: string;
  durationSec: number;
  kcalBurned: number;
  thumbUrl: string | null;
};
export type FeedPost = {
  id: string;
  author: CommunityMember;
  text: string;
  photoUrl: string | null;
  photoAspectRatio: number | null;
  attachment:
    | (
        | ({
            type: "walk";
          } & WalkAchievement)
        | ({
            type: "weight";
          } & WeightAchievement)
        | ({
            type: "workout";
          } & WorkoutAchievement)
      )
    | null;
  likeCount: number;
  commentCount: number;
  isLiked: boolean;
  hidden: boolean;
  createdAt: string;
};
export type FeedPostPage = {
  items: FeedPost[];
  nextCursor: string | null;
};
export type FeedScope = "everyone" | "following";
export type AttachmentReference = {
  type: "workout" | "walk" | "weight";
  refId: string;
};
export type PostInput = {
  id: string;
  text: string;
  photoMediaId?: string | null;
  attachment?: AttachmentReference | null;
};
export type LikeState = {
  isLiked: boolean;
  likeCount: number;
};
export type LikeInput = {
  isLiked: boolean;
};
export type ReportInput = {
  reason: string;
};
export type PostComment = {
  id: string;
  author: CommunityMember;
  text: string;
  hidden: boolean;
  createdAt: string;
};
export type PostCommentPage = {
  items: PostComment[];
  nextCursor: string | null;
};
export type CommentInput = {
  id: string;
  text: string;
};
export type CommunityProfile = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  isCoach: boolean;
  joinedAt: string;
  postCount: number;
  followerCount: number;
  followingCount: number;
  isFollowed: boolean;
};
export type CommunityMemberPage = {
  items: CommunityMember[];
  nextCursor: string | null;
};
export type ReasonCount = {
  reason: string;
  count: number;
};
export type ModerationItem = {
  type: "post" | "comment";
  id: string;
  author: CommunityMember;
  isAuthorSuspended: boolean;
  text: string;
  photoUrl: string | null;
  photoAspectRatio: number | null;
  hidden: boolean;
  reasons: ReasonCount[];
  createdAt: string;
};
export type ModerationItemPage = {
  items: ModerationItem[];
  nextCursor: string | null;
};
export type ModerationAction = "hide" | "restore" | "remove";
export type ModerationInput = {
  action: ModerationAction;
};
export type SuspensionInput = {
  isSuspended: boolean;
};
export type LiveSessionState = "scheduled" | "live" | "ended" | "cancelled";
export type LiveSessionDetails = {
  id: string;
  topic: string;
  startsAt: string;
  expiresAt: string;
  state: LiveSessionState;
  streamUrl: string | null;
  questionCount: number;
};
export type NextLiveSession = {
  session: LiveSessionDetails | null;
};
export type QuestionInput = {
  id: string;
  text: string;
};
export type QuestionState = "queued" | "answered" | "dismissed";
export type QuestionDetails = {
  id: string;
  authorName: string;
  text: string;
  state: QuestionState;
  answer: string | null;
  sessionStartsAt: string;
  sessionState: LiveSessionState;
  createdAt: string;
};
export type QuestionPage = {
  items: QuestionDetails[];
  nextCursor: string | null;
};
export type LiveSessionPage = {
  items: LiveSessionDetails[];
  nextCursor: string | null;
};
export type LiveSessionInput = {
  topic?: string;
  startsAt: string;
  streamUrl: string;
};
export type QuestionReview = {
  state: QuestionState;
  answer?: string;
};
export type Diet = "vegan" | "vegetarian" | "pescatarian" | "omnivore";
export type RecipeCategory =
  | "breakfast"
  | "lunch"
  | "dinner"
  | "soup"
  | "salad"
  | "snack"
  | "drink"
  | "dessert";
export type RecipeSummary = {
  kcalPerServing: number;
  proteinG: number;
  carbG: number;
  fatG: number;
  diet: Diet;
  isHighProtein: boolean;
  id: string;
  title: string;
  category: RecipeCategory;
  minutes: number;
  isPublished: boolean;
  imageUrl: string | null;
};
export type RecipePage = {
  items: RecipeSummary[];
  nextCursor: string | null;
};
export type MeasureUnit =
  | "whole"
  | "small"
  | "medium"
  | "large"
  | "tsp"
  | "tbsp"
  | "cup"
  | "pinch"
  | "handful"
  | "slice"
  | "clove"
  | "tin"
  | "pack"
  | "fillet"
  | "bunch"
  | "sprig"
  | "stick"
  | "head"
  | "thumb"
  | "sheet"
  | "nest"
  | "block"
  | "ball"
  | "square";
export type Measure = {
  quantity: number;
  unit: MeasureUnit;
};
export type RecipeIngredient = {
  foodId: string;
  grams: number;
  name: string;
  measure: Measure;
  note: string;
};
export type RecipeDetail = {
  title: string;
  summary: string;
  category: RecipeCategory;
  servings: number;
  minutes: number;
  ingredients: RecipeIngredient[];
  instructions: string;
  imageMediaId: string | null;
  isPublished: boolean;
  kcalPerServing: number;
  proteinG: number;
  carbG: number;
  fatG: number;
  diet: Diet;
  isHighProtein: boolean;
  id: string;
  imageUrl: string | null;
  externalId: string | null;
};
export type RecipeInput = {
  title: string;
  summary: string;
  category: RecipeCategory;
  servings: number;
  minutes: number;
  ingredients: RecipeIngredient[];
  instructions: string;
  imageMediaId: string | null;
  isPublished: boolean;
};
export type RecipeNutrition = {
  kcalPerServing: number;
  proteinG: number;
  carbG: number;
  fatG: number;
  diet: Diet;
  isHighProtein: boolean;
};
export type WeighedFood = {
  foodId: string;
  grams: number;
};
export type RecipeNutritionInput = {
  servings: number;
  ingredients: WeighedFood[];
};
export type FavouriteRecipeIds = {
  ids: string[];
};
export type EstimatedNutrients = {
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
};
export type FoodEstimate = {
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
  label: string;
  foodId: string;
  name: string;
  grams: number;
  confidence: number;
  per100g: EstimatedNutrients;
};
export type AnalysedItem = {
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
  label: string;
  foodId: string;
  name: string;
  grams: number;
  confidence: number;
  per100g: EstimatedNutrients;
  alternatives: FoodEstimate[];
};
export type MealAnalysis = {
  items: AnalysedItem[];
  suggestions: FoodEstimate[];
};
export type MealAnalysisRequest = {
  mediaId: string;
};
export type DayKind = "workout" | "rest" | "recovery";
export type DayState = "locked" | "available" | "done" | "skipped";
export type Category =
  "wall_pilates" | "hiit" | "toning" | "core" | "mobility" | "full_body";
export type Focus =
  | "full_body"
  | "cardio"
  | "abs"
  | "legs"
  | "glutes"
  | "hips"
  | "back"
  | "upper_body";
export type VideoSummary = {
  id: string;
  title: string;
  category: Category;
  level: Level;
  focus: Focus;
  durationSec: number;
  thumbUrl: string;
  /** Signed. Null when `isLocked`. */
  streamUrl: string | null;
  /** For the whole video, at the member's weight. */
  kcalEstimate: number;
  premium: boolean;
  lowImpact: boolean;
  isLocked: boolean;
  isFavourite: boolean;
};
export type PlanDay = {
  id: string;
  userId: string;
  dayIndex: number;
  kind: DayKind;
  /** `locked` means not reached; it ignores Premium. */
  state: DayState;
  doneAt: string | null;
  /** Days 4 to 30, whatever the member's entitlement. */
  premium: boolean;
  /** A `premium` day, and the member lacks Premium. */
  requiresPremium: boolean;
  videoIds: string[];
  /** Null on a rest day. */
  video: VideoSummary | null;
};
export type Plan = {
  cycle: number;
  goal: Goal;
  level: Level;
  lowImpact: boolean;
  /** Day 30 is done or skipped, so a new cycle can start. */
  isFinished: boolean;
  days: PlanDay[];
};
export type PriceTier = "small" | "medium" | "large";
export type PackageSummary = {
  id: string;
  title: string;
  description: string;
  coverUrl: string | null;
  videoIds: string[];
  priceTier: PriceTier;
  fullProductId: string;
  discountProductId: string;
  pointsCost: number;
  isPublished: boolean;
};
export type PackagePage = {
  items: PackageSummary[];
  nextCursor: string | null;
};
export type PackageDetail = {
  id: string;
  title: string;
  description: string;
  coverUrl: string | null;
  videoIds: string[];
  priceTier: PriceTier;
  fullProductId: string;
  discountProductId: string;
  pointsCost: number;
  isPublished: boolean;
  videos: VideoSummary[];
  /** The member's balance, less `reservedPoints`. */
  availablePoints: number;
  /** Held for her redemptions of other packages. */
  reservedPoints: number;
};
export type PackageInput = {
  title: string;
  description: string;
  videoIds: string[];
  priceTier: PriceTier;
  pointsCost: number;
  isPublished: boolean;
};
export type VideoPage = {
  items: VideoSummary[];
  nextCursor: string | null;
};
export type SpokenCue = {
  /** From the start of the video. */
  atSec: number;
  text: string;
};
export type VideoSegment = {
  kind: "work" | "rest";
  name: string;
  phase: "warm_up" | "main" | "cool_down";
  startSec: number;
  durationSec: number;
  side: ("left" | "right") | null;
  /** Null for a rest and in a filmed video. */
  thumbUrl: string | null;
  tip: string | null;
  cues: SpokenCue[];
};
export type VideoDetail = {
  id: string;
  title: string;
  category: Category;
  level: Level;
  focus: Focus;
  durationSec: number;
  thumbUrl: string;
  /** Signed. Null when `isLocked`. */
  streamUrl: string | null;
  /** For the whole video, at the member's weight. */
  kcalEstimate: number;
  premium: boolean;
  lowImpact: boolean;
  isLocked: boolean;
  isFavourite: boolean;
  description: string;
  /** The coach speaks in the video, so no cue is spoken. */
  hasOwnAudio: boolean;
  /** Contiguous from 0 to `durationSec`, or empty. */
  segments: VideoSegment[];
};
export type TimedCue = {
  atSec: number;
  name: string;
  tip: string;
};
export type VideoStatus =
  "processing" | "failed" | "draft" | "published" | "unpublished";
export type TranscodeFailure =
  "unreadable" | "incomplete" | "too_long" | "interrupted";
export type AdminVideo = {
  title: string;
  description: string;
  category: Category;
  level: Level;
  focus: Focus;
  premium: boolean;
  lowImpact: boolean;
  /** Ignored for a starter workout. */
  hasOwnAudio: boolean;
  /** Ignored for a starter workout. */
  cues: TimedCue[];
  id: string;
  status: VideoStatus;
  failure: TranscodeFailure | null;
  isFilmed: boolean;
  /** 0 until the transcode has finished. */
  durationSec: number;
  thumbUrl: string | null;
  streamUrl: string | null;
};
export type AdminVideoPage = {
  items: AdminVideo[];
  nextCursor: string | null;
};
export type VideoInput = {
  title: string;
  description: string;
  category: Category;
  level: Level;
  focus: Focus;
  premium: boolean;
  lowImpact: boolean;
  /** Ignored for a starter workout. */
  hasOwnAudio: boolean;
  /** Ignored for a starter workout. */
  cues: TimedCue[];
};
export type Portion = {
  label: string;
  grams: number;
};
export type Food = {
  id: string;
  name: string;
  group: FoodGroup;
  kcal: number;
  proteinG: number;
  carbG: number;
  fatG: number;
  portions: Portion[];
};
export type FoodPage = {
  items: Food[];
  nextCursor: string | null;
};
export type Entitlement = {
  premiumActive: boolean;
  expiresAt: string | null;
  ownedPackageIds: string[];
};
export type PointsPack = {
  productId: string;
  points: number;
};
export type TierProducts = {
  tier: PriceTier;
  fullProductId: string;
  discountProductId: string;
};
export type ProductCatalogue = {
  pointsPacks: PointsPack[];
  priceTiers: TierProducts[];
};
export type SignedPurchaseEvent = {
  token: string;
};
export type Reservation = {
  productId: string;
  points: number;
  expiresAt: string;
};
export type EarningRules = {
  workoutPoints: number;
  walkPoints: number;
  minWalkDistanceM: number;
  streakPoints: number;
  streakLengthDays: number;
  maxActivityPointsPerDate: number;
};
export type PointsSummary = {
  balance: number;
  streakDays: number;
  isActiveToday: boolean;
  rules: EarningRules;
};
export type ActiveDay = {
  date: string;
  streakDays: number;
};
export type ActiveDayList = {
  items: ActiveDay[];
};
export type LedgerReason =
  "workout" | "walk" | "streak" | "purchase" | "redeem" | "refund";
export type PointsLedgerEntry = {
  id: string;
  delta: number;
  reason: LedgerReason;
  refId: string | null;
  date: string | null;
  createdAt: string;
};
export type PointsLedgerPage = {
  items: PointsLedgerEntry[];
  nextCursor: string | null;
};
export type MediaLink = {
  id: string;
  url: string;
};
export type CodeRequest = {
  email: string;
};
export type AuthSession = {
  token: string;
  user: Account;
  hasProfile: boolean;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type Provider = "apple" | "google";
export type SocialSignIn = {
  provider: Provider;
  identityToken: string;
  /** Required for Apple: the value whose SHA-256, in hex, was sent to Apple. */
  nonce?: string | null;
  /** Apple's code, exchanged for the token that account deletion revokes. */
  authorizationCode?: string | null;
  displayName?: string | null;
};
export type Health = {
  isAlive: boolean;
};
export type Readiness = {
  isRedisAvailable: boolean;
};
export const {
  useGetSyncStateQuery,
  useLazyGetSyncStateQuery,
  usePushFoodRecordsMutation,
  usePullFoodRecordsQuery,
  useLazyPullFoodRecordsQuery,
  usePushMyFoodRecordsMutation,
  usePullMyFoodRecordsQuery,
  useLazyPullMyFoodRecordsQuery,
  usePushWorkoutRecordsMutation,
  usePullWorkoutRecordsQuery,
  useLazyPullWorkoutRecordsQuery,
  usePushPlanDayRecordsMutation,
  usePullPlanDayRecordsQuery,
  useLazyPullPlanDayRecordsQuery,
  usePushRouteRecordsMutation,
  usePullRouteRecordsQuery,
  useLazyPullRouteRecordsQuery,
  usePushWalkRecordsMutation,
  usePullWalkRecordsQuery,
  useLazyPullWalkRecordsQuery,
  usePushWaterRecordsMutation,
  usePullWaterRecordsQuery,
  useLazyPullWaterRecordsQuery,
  usePushWeightRecordsMutation,
  usePullWeightRecordsQuery,
  useLazyPullWeightRecordsQuery,
  usePushFastRecordsMutation,
  usePullFastRecordsQuery,
  useLazyPullFastRecordsQuery,
  usePushStepsRecordsMutation,
  usePullStepsRecordsQuery,
  useLazyPullStepsRecordsQuery,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useSaveProfileMutation,
  useUpdateProfileMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useCreateExportLinkMutation,
  useDownloadExportQuery,
  useLazyDownloadExportQuery,
  useDescribeSocketQuery,
  useLazyDescribeSocketQuery,
  useListPostsQuery,
  useLazyListPostsQuery,
  useCreatePostMutation,
  useGetPostQuery,
  useLazyGetPostQuery,
  useDeletePostMutation,
  useSetLikeMutation,
  useReportPostMutation,
  useListCommentsQuery,
  useLazyListCommentsQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useReportCommentMutation,
  useGetMemberProfileQuery,
  useLazyGetMemberProfileQuery,
  useFollowMemberMutation,
  useUnfollowMemberMutation,
  useListBlockedMembersQuery,
  useLazyListBlockedMembersQuery,
  useBlockMemberMutation,
  useUnblockMemberMutation,
  useListModerationQueueQuery,
  useLazyListModerationQueueQuery,
  useModeratePostMutation,
  useModerateCommentMutation,
  useListSuspendedMembersQuery,
  useLazyListSuspendedMembersQuery,
  useSetMemberSuspensionMutation,
  useGetNextLiveSessionQuery,
  useLazyGetNextLiveSessionQuery,
  useAskQuestionMutation,
  useListMyQuestionsQuery,
  useLazyListMyQuestionsQuery,
  useDeleteQuestionMutation,
  useListLiveSessionsQuery,
  useLazyListLiveSessionsQuery,
  useGetLiveSessionQuery,
  useLazyGetLiveSessionQuery,
  useSaveLiveSessionMutation,
  useStartLiveSessionMutation,
  useEndLiveSessionMutation,
  useCancelLiveSessionMutation,
  useListSessionQuestionsQuery,
  useLazyListSessionQuestionsQuery,
  useReviewQuestionMutation,
  useListRecipesQuery,
  useLazyListRecipesQuery,
  useGetRecipeQuery,
  useLazyGetRecipeQuery,
  useGetRecipeImageQuery,
  useLazyGetRecipeImageQuery,
  useListAdminRecipesQuery,
  useLazyListAdminRecipesQuery,
  useSaveRecipeMutation,
  useCalculateRecipeNutritionMutation,
  useListFavouriteRecipesQuery,
  useLazyListFavouriteRecipesQuery,
  useAddFavouriteRecipeMutation,
  useRemoveFavouriteRecipeMutation,
  useAnalyseMealMutation,
  useGetPlanQuery,
  useLazyGetPlanQuery,
  useStartPlanCycleMutation,
  useListPackagesQuery,
  useLazyListPackagesQuery,
  useGetPackageQuery,
  useLazyGetPackageQuery,
  useListAdminPackagesQuery,
  useLazyListAdminPackagesQuery,
  useSavePackageMutation,
  useListVideosQuery,
  useLazyListVideosQuery,
  useGetVideoQuery,
  useLazyGetVideoQuery,
  useAddFavouriteMutation,
  useRemoveFavouriteMutation,
  useStreamVideoQuery,
  useLazyStreamVideoQuery,
  useGetVideoThumbnailQuery,
  useLazyGetVideoThumbnailQuery,
  useGetExerciseStillQuery,
  useLazyGetExerciseStillQuery,
  useListAdminVideosQuery,
  useLazyListAdminVideosQuery,
  useGetAdminVideoQuery,
  useLazyGetAdminVideoQuery,
  useUpdateVideoMutation,
  useDeleteVideoMutation,
  useUploadVideoMutation,
  usePublishVideoMutation,
  useUnpublishVideoMutation,
  useSearchFoodsQuery,
  useLazySearchFoodsQuery,
  useGetEntitlementQuery,
  useLazyGetEntitlementQuery,
  useGetProductCatalogueQuery,
  useLazyGetProductCatalogueQuery,
  useSubmitPurchaseEventMutation,
  useReservePointsMutation,
  useReleasePointsMutation,
  useGetPointsQuery,
  useLazyGetPointsQuery,
  useListActiveDaysQuery,
  useLazyListActiveDaysQuery,
  useListLedgerEntriesQuery,
  useLazyListLedgerEntriesQuery,
  useUploadMediaMutation,
  useGetMediaQuery,
  useLazyGetMediaQuery,
  useGetMediaFileQuery,
  useLazyGetMediaFileQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignInWithProviderMutation,
  useRenewSessionMutation,
  useSignOutMutation,
  useRequestEmailChangeMutation,
  useChangeEmailMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
} = injectedRtkApi;
