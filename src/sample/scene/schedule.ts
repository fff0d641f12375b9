/** A season with one episode a week. */
interface SceneBroadcast {
  slug: string;
  seasonNumber: number;
  /** Days from today to the first episode. */
  offsetDays: number;
  localTime: { hours: number; minutes: number };
}

interface SceneMovieDate {
  slug: string;
  kind: 'cinema' | 'digital' | 'disc';
  /** Days from today. */
  offsetDays: number;
}

export const SCENE_BROADCASTS: SceneBroadcast[] = [
  { slug: 'ringfall', seasonNumber: 2, offsetDays: -35, localTime: { hours: 20, minutes: 0 } },
  { slug: 'the-quiet-band', seasonNumber: 1, offsetDays: -18, localTime: { hours: 21, minutes: 0 } },
  { slug: 'whorl', seasonNumber: 3, offsetDays: 0, localTime: { hours: 22, minutes: 30 } },
  { slug: 'the-unmoored-isles', seasonNumber: 1, offsetDays: 5, localTime: { hours: 19, minutes: 30 } },
];

export const SCENE_MOVIE_DATES: SceneMovieDate[] = [
  { slug: 'the-aphelion-hour', kind: 'digital', offsetDays: -1 },
  { slug: 'tinker-and-the-fallen-star', kind: 'disc', offsetDays: 0 },
  { slug: 'rootcellar', kind: 'cinema', offsetDays: 2 },
  { slug: 'a-thousand-small-fires', kind: 'disc', offsetDays: 9 },
  { slug: 'the-floor-above', kind: 'disc', offsetDays: 13 },
  { slug: 'mumblemoss', kind: 'disc', offsetDays: 16 },
  { slug: 'rootcellar', kind: 'digital', offsetDays: 19 },
  { slug: 'the-aphelion-hour', kind: 'disc', offsetDays: 27 },
  { slug: 'rootcellar', kind: 'disc', offsetDays: 41 },
];
