export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
