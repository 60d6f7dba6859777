/** Every experience is ranked as if it also had this many reviews of this many stars. */
export const RATING_PRIOR = { reviewCount: 5, stars: 3.5 } as const;

/** The Bayesian average, so that one 5-star review does not outrank fifty that average 4.8. */
export function computeRatingScore(rating: { ratingAvg: number; ratingCount: number }): number {
  const { reviewCount, stars } = RATING_PRIOR;
  return (
    (rating.ratingAvg * rating.ratingCount + stars * reviewCount) /
    (rating.ratingCount + reviewCount)
  );
}
