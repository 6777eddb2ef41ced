export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(33, 24, 19, 0.06)' },
  floating: { boxShadow: '0 6px 24px rgba(33, 24, 19, 0.14)' },
} as const;

/** Reanimated skips springs under the system's Reduce Motion setting. */
export const SPRING = { duration: 280, dampingRatio: 0.85 } as const;
