import type { RatingSummary } from '../api/reviews';

/** `histogram[0]` is the count of 1-star reviews. `ratingAvg` is exact, and 0 with no reviews. */
export function summariseRatings(histogram: readonly number[]): RatingSummary {
  const ratingCount = histogram.reduce((total, count) => total + count, 0);
  const starTotal = histogram.reduce((total, count, index) => total + count * (index + 1), 0);
  return {
    ratingAvg: ratingCount === 0 ? 0 : starTotal / ratingCount,
    ratingCount,
    histogram: [...histogram],
  };
}

/** One review's stars before and after a write; null while it is absent or hidden. */
type RatingChange = { previousStars: number | null; nextStars: number | null };

export function applyRatingChange(
  histogram: readonly number[],
  { previousStars, nextStars }: RatingChange,
): number[] {
  return histogram.map((count, index) => {
    const stars = index + 1;
    return count - Number(stars === previousStars) + Number(stars === nextStars);
  });
}
