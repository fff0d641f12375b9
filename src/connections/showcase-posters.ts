import { getSampleImage } from '@/sample/sample-images';

// Ordered so that neighbours differ in colour.
const SLUGS = [
  'the-goldfish-job',
  'fathom-song',
  'nine-miles-to-mercy',
  'mumblemoss',
  'the-gilt',
  'last-train-to-umibe',
  'what-the-pines-keep',
  'the-seventh-landing',
  'ringfall',
  'la-sal-y-la-sed',
  'whorl',
  'tinker-and-the-fallen-star',
  'deux-parapluies',
  'a-sword-for-the-mountain',
  'rootcellar',
  'the-long-burn',
  'redline-midnight',
  'a-slight-delay-at-altitude',
  'the-aphelion-hour',
  'wild-meridian',
  'iron-vesper',
  'fox-of-the-thousand-gates',
  'the-skerry-light',
];

/** The asset ids of the posters that decorate Onboarding and the Paywall. */
export const SHOWCASE_POSTERS = SLUGS.flatMap((slug) => getSampleImage(`posters/${slug}`) ?? []);
