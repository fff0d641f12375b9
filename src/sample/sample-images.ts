import aSlightDelayAtAltitudeBackdrop from '@assets/sample/backdrops/a-slight-delay-at-altitude.webp';
import aSwordForTheMountainBackdrop from '@assets/sample/backdrops/a-sword-for-the-mountain.webp';
import aThousandSmallFiresBackdrop from '@assets/sample/backdrops/a-thousand-small-fires.webp';
import captainPicklesDeepSeaClubBackdrop from '@assets/sample/backdrops/captain-pickles-deep-sea-club.webp';
import deuxParapluiesBackdrop from '@assets/sample/backdrops/deux-parapluies.webp';
import fathomSongBackdrop from '@assets/sample/backdrops/fathom-song.webp';
import fiveAfterMidnightBackdrop from '@assets/sample/backdrops/five-after-midnight.webp';
import foxOfTheThousandGatesBackdrop from '@assets/sample/backdrops/fox-of-the-thousand-gates.webp';
import ironVesperBackdrop from '@assets/sample/backdrops/iron-vesper.webp';
import laSalYLaSedBackdrop from '@assets/sample/backdrops/la-sal-y-la-sed.webp';
import lastTrainToUmibeBackdrop from '@assets/sample/backdrops/last-train-to-umibe.webp';
import lettersFromTheLowFieldBackdrop from '@assets/sample/backdrops/letters-from-the-low-field.webp';
import mildlyUrgentBackdrop from '@assets/sample/backdrops/mildly-urgent.webp';
import mothParishBackdrop from '@assets/sample/backdrops/moth-parish.webp';
import mumblemossBackdrop from '@assets/sample/backdrops/mumblemoss.webp';
import nineMilesToMercyBackdrop from '@assets/sample/backdrops/nine-miles-to-mercy.webp';
import nineTenthsBelowBackdrop from '@assets/sample/backdrops/nine-tenths-below.webp';
import rainOnCalderStreetBackdrop from '@assets/sample/backdrops/rain-on-calder-street.webp';
import redlineMidnightBackdrop from '@assets/sample/backdrops/redline-midnight.webp';
import ringfallBackdrop from '@assets/sample/backdrops/ringfall.webp';
import rootcellarBackdrop from '@assets/sample/backdrops/rootcellar.webp';
import schwarzesEisBackdrop from '@assets/sample/backdrops/schwarzes-eis.webp';
import theAphelionHourBackdrop from '@assets/sample/backdrops/the-aphelion-hour.webp';
import theDeepEndOfAugustBackdrop from '@assets/sample/backdrops/the-deep-end-of-august.webp';
import theFloorAboveBackdrop from '@assets/sample/backdrops/the-floor-above.webp';
import theGiltBackdrop from '@assets/sample/backdrops/the-gilt.webp';
import theGoldfishJobBackdrop from '@assets/sample/backdrops/the-goldfish-job.webp';
import theLongBurnBackdrop from '@assets/sample/backdrops/the-long-burn.webp';
import theQuietBandBackdrop from '@assets/sample/backdrops/the-quiet-band.webp';
import theSeventhLandingBackdrop from '@assets/sample/backdrops/the-seventh-landing.webp';
import theSkerryLightBackdrop from '@assets/sample/backdrops/the-skerry-light.webp';
import theUnmooredIslesBackdrop from '@assets/sample/backdrops/the-unmoored-isles.webp';
import tinkerAndTheFallenStarBackdrop from '@assets/sample/backdrops/tinker-and-the-fallen-star.webp';
import whatThePinesKeepBackdrop from '@assets/sample/backdrops/what-the-pines-keep.webp';
import whorlBackdrop from '@assets/sample/backdrops/whorl.webp';
import wildMeridianBackdrop from '@assets/sample/backdrops/wild-meridian.webp';
import aSlightDelayAtAltitudePoster from '@assets/sample/posters/a-slight-delay-at-altitude.webp';
import aSwordForTheMountainPoster from '@assets/sample/posters/a-sword-for-the-mountain.webp';
import aThousandSmallFiresPoster from '@assets/sample/posters/a-thousand-small-fires.webp';
import captainPicklesDeepSeaClubPoster from '@assets/sample/posters/captain-pickles-deep-sea-club.webp';
import deuxParapluiesPoster from '@assets/sample/posters/deux-parapluies.webp';
import fathomSongPoster from '@assets/sample/posters/fathom-song.webp';
import fiveAfterMidnightPoster from '@assets/sample/posters/five-after-midnight.webp';
import foxOfTheThousandGatesPoster from '@assets/sample/posters/fox-of-the-thousand-gates.webp';
import ironVesperPoster from '@assets/sample/posters/iron-vesper.webp';
import laSalYLaSedPoster from '@assets/sample/posters/la-sal-y-la-sed.webp';
import lastTrainToUmibePoster from '@assets/sample/posters/last-train-to-umibe.webp';
import lettersFromTheLowFieldPoster from '@assets/sample/posters/letters-from-the-low-field.webp';
import mildlyUrgentPoster from '@assets/sample/posters/mildly-urgent.webp';
import mothParishPoster from '@assets/sample/posters/moth-parish.webp';
import mumblemossPoster from '@assets/sample/posters/mumblemoss.webp';
import nineMilesToMercyPoster from '@assets/sample/posters/nine-miles-to-mercy.webp';
import nineTenthsBelowPoster from '@assets/sample/posters/nine-tenths-below.webp';
import rainOnCalderStreetPoster from '@assets/sample/posters/rain-on-calder-street.webp';
import redlineMidnightPoster from '@assets/sample/posters/redline-midnight.webp';
import ringfallPoster from '@assets/sample/posters/ringfall.webp';
import rootcellarPoster from '@assets/sample/posters/rootcellar.webp';
import schwarzesEisPoster from '@assets/sample/posters/schwarzes-eis.webp';
import theAphelionHourPoster from '@assets/sample/posters/the-aphelion-hour.webp';
import theDeepEndOfAugustPoster from '@assets/sample/posters/the-deep-end-of-august.webp';
import theFloorAbovePoster from '@assets/sample/posters/the-floor-above.webp';
import theGiltPoster from '@assets/sample/posters/the-gilt.webp';
import theGoldfishJobPoster from '@assets/sample/posters/the-goldfish-job.webp';
import theLongBurnPoster from '@assets/sample/posters/the-long-burn.webp';
import theQuietBandPoster from '@assets/sample/posters/the-quiet-band.webp';
import theSeventhLandingPoster from '@assets/sample/posters/the-seventh-landing.webp';
import theSkerryLightPoster from '@assets/sample/posters/the-skerry-light.webp';
import theUnmooredIslesPoster from '@assets/sample/posters/the-unmoored-isles.webp';
import tinkerAndTheFallenStarPoster from '@assets/sample/posters/tinker-and-the-fallen-star.webp';
import whatThePinesKeepPoster from '@assets/sample/posters/what-the-pines-keep.webp';
import whorlPoster from '@assets/sample/posters/whorl.webp';
import wildMeridianPoster from '@assets/sample/posters/wild-meridian.webp';

const SAMPLE_IMAGES: Record<string, number> = {
  'backdrops/a-slight-delay-at-altitude': aSlightDelayAtAltitudeBackdrop,
  'backdrops/a-sword-for-the-mountain': aSwordForTheMountainBackdrop,
  'backdrops/a-thousand-small-fires': aThousandSmallFiresBackdrop,
  'backdrops/captain-pickles-deep-sea-club': captainPicklesDeepSeaClubBackdrop,
  'backdrops/deux-parapluies': deuxParapluiesBackdrop,
  'backdrops/fathom-song': fathomSongBackdrop,
  'backdrops/five-after-midnight': fiveAfterMidnightBackdrop,
  'backdrops/fox-of-the-thousand-gates': foxOfTheThousandGatesBackdrop,
  'backdrops/iron-vesper': ironVesperBackdrop,
  'backdrops/la-sal-y-la-sed': laSalYLaSedBackdrop,
  'backdrops/last-train-to-umibe': lastTrainToUmibeBackdrop,
  'backdrops/letters-from-the-low-field': lettersFromTheLowFieldBackdrop,
  'backdrops/mildly-urgent': mildlyUrgentBackdrop,
  'backdrops/moth-parish': mothParishBackdrop,
  'backdrops/mumblemoss': mumblemossBackdrop,
  'backdrops/nine-miles-to-mercy': nineMilesToMercyBackdrop,
  'backdrops/nine-tenths-below': nineTenthsBelowBackdrop,
  'backdrops/rain-on-calder-street': rainOnCalderStreetBackdrop,
  'backdrops/redline-midnight': redlineMidnightBackdrop,
  'backdrops/ringfall': ringfallBackdrop,
  'backdrops/rootcellar': rootcellarBackdrop,
  'backdrops/schwarzes-eis': schwarzesEisBackdrop,
  'backdrops/the-aphelion-hour': theAphelionHourBackdrop,
  'backdrops/the-deep-end-of-august': theDeepEndOfAugustBackdrop,
  'backdrops/the-floor-above': theFloorAboveBackdrop,
  'backdrops/the-gilt': theGiltBackdrop,
  'backdrops/the-goldfish-job': theGoldfishJobBackdrop,
  'backdrops/the-long-burn': theLongBurnBackdrop,
  'backdrops/the-quiet-band': theQuietBandBackdrop,
  'backdrops/the-seventh-landing': theSeventhLandingBackdrop,
  'backdrops/the-skerry-light': theSkerryLightBackdrop,
  'backdrops/the-unmoored-isles': theUnmooredIslesBackdrop,
  'backdrops/tinker-and-the-fallen-star': tinkerAndTheFallenStarBackdrop,
  'backdrops/what-the-pines-keep': whatThePinesKeepBackdrop,
  'backdrops/whorl': whorlBackdrop,
  'backdrops/wild-meridian': wildMeridianBackdrop,
  'posters/a-slight-delay-at-altitude': aSlightDelayAtAltitudePoster,
  'posters/a-sword-for-the-mountain': aSwordForTheMountainPoster,
  'posters/a-thousand-small-fires': aThousandSmallFiresPoster,
  'posters/captain-pickles-deep-sea-club': captainPicklesDeepSeaClubPoster,
  'posters/deux-parapluies': deuxParapluiesPoster,
  'posters/fathom-song': fathomSongPoster,
  'posters/five-after-midnight': fiveAfterMidnightPoster,
  'posters/fox-of-the-thousand-gates': foxOfTheThousandGatesPoster,
  'posters/iron-vesper': ironVesperPoster,
  'posters/la-sal-y-la-sed': laSalYLaSedPoster,
  'posters/last-train-to-umibe': lastTrainToUmibePoster,
  'posters/letters-from-the-low-field': lettersFromTheLowFieldPoster,
  'posters/mildly-urgent': mildlyUrgentPoster,
  'posters/moth-parish': mothParishPoster,
  'posters/mumblemoss': mumblemossPoster,
  'posters/nine-miles-to-mercy': nineMilesToMercyPoster,
  'posters/nine-tenths-below': nineTenthsBelowPoster,
  'posters/rain-on-calder-street': rainOnCalderStreetPoster,
  'posters/redline-midnight': redlineMidnightPoster,
  'posters/ringfall': ringfallPoster,
  'posters/rootcellar': rootcellarPoster,
  'posters/schwarzes-eis': schwarzesEisPoster,
  'posters/the-aphelion-hour': theAphelionHourPoster,
  'posters/the-deep-end-of-august': theDeepEndOfAugustPoster,
  'posters/the-floor-above': theFloorAbovePoster,
  'posters/the-gilt': theGiltPoster,
  'posters/the-goldfish-job': theGoldfishJobPoster,
  'posters/the-long-burn': theLongBurnPoster,
  'posters/the-quiet-band': theQuietBandPoster,
  'posters/the-seventh-landing': theSeventhLandingPoster,
  'posters/the-skerry-light': theSkerryLightPoster,
  'posters/the-unmoored-isles': theUnmooredIslesPoster,
  'posters/tinker-and-the-fallen-star': tinkerAndTheFallenStarPoster,
  'posters/what-the-pines-keep': whatThePinesKeepPoster,
  'posters/whorl': whorlPoster,
  'posters/wild-meridian': wildMeridianPoster,
};

/** Returns the asset id for the `name` of a `bundled` image reference. */
export function getSampleImage(name: string): number | undefined {
  return SAMPLE_IMAGES[name];
}
