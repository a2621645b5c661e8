/** Paths in a 64 × 64 view box, shared by the in-app mark and the rendered app icons. */
export const APP_MARK_SIZE = 64;

export const ARCH_PATH = 'M10 58V29C10 19 21 15 32 5C43 15 54 19 54 29V58Z';

/** The arch with a chair cut out of its lower edge, as one outline and the gap between the legs. */
export const APP_MARK_PATH =
  'M10 58V29C10 19 21 15 32 5C43 15 54 19 54 29V58H43V41H26V26H22V58ZM26 45H39V58H26Z';
