export const breakpoints = { compact: 0, wide: 768 } as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

/** Horizontal padding of a screen per breakpoint. A style accepts the whole object as its value. */
export const screenInset = { compact: 16, wide: 32 } as const;

export const radii = {
  thumbnail: 6,
  poster: 10,
  backdrop: 12,
  square: 12,
  card: 20,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  button: 50,
  row: 50,
  /** Maximum width of a form or of running text. */
  readableWidth: 640,
} as const;

export const opacities = { pressed: 0.6, hovered: 0.85, disabled: 0.4, selection: 0.08 } as const;

export const durationsMs = { short: 200, medium: 400, long: 900 } as const;
