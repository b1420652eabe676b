import {
  generateReviews,
  getReview,
  getReviews,
  getReviewStatus,
  markReviewViewed,
} from '@/services/reviews';
import { baseApi, definePagedRead, defineRead, defineWrite, TAGS } from './baseApi';

const LOG_TAGS = [TAGS.foodEntries, TAGS.workouts, TAGS.measurements, TAGS.flexEvents];
const REVIEW_SOURCE_TAGS = [...LOG_TAGS, TAGS.targets, TAGS.foods];

export const reviewsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    // A change to the log can make a review due only while the previous week has none.
    getReviewStatus: defineRead(builder, getReviewStatus, (status) =>
      status?.newestReview ? [TAGS.reviews] : [TAGS.reviews, ...LOG_TAGS],
    ),
    getReviews: definePagedRead(builder, getReviews, REVIEW_SOURCE_TAGS),
    getReview: defineRead(builder, getReview, REVIEW_SOURCE_TAGS),
    generateReviews: defineWrite(builder, generateReviews, [TAGS.reviews, TAGS.flexEvents]),
    markReviewViewed: defineWrite(builder, markReviewViewed, [TAGS.reviews]),
  }),
});

export const {
  useGetReviewStatusQuery,
  useGetReviewsInfiniteQuery,
  useGetReviewQuery,
  useGenerateReviewsMutation,
} = reviewsApi;
