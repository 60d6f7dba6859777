/** How each kind of offer is headed. */
export const OFFER_STYLES = {
  arrived: { labelKey: 'arrived', tone: 'success', icon: 'map-pin' },
  nearby: { labelKey: 'nearby', tone: 'accent', icon: 'map-pin' },
  passed: { labelKey: 'behindYou', tone: 'accent', icon: 'corner-up-left' },
} as const;
