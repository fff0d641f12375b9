/** The widths to which a server scales each kind of image. */
export const MAX_WIDTHS_PX = { portrait: 240, poster: 400, thumbnail: 720, backdrop: 1280 };

export const DETAIL_ACTOR_LIMIT = 20;
export const WATCHED_ACTOR_LIMIT = 5;
