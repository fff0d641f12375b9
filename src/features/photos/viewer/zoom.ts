export const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's. */
export type Zoom = Record<'scale' | 'x' | 'y', number>;

export interface ZoomLayout {
  viewport: Size;
  /** Of the image, which fits inside the viewport at scale 1. */
  aspectRatio: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

// A worklet captures the functions that it calls when it is defined, so each is declared before its callers.
function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = (imageLength - viewportLength) / 2;
  return maxOffset <= 0 ? 0 : Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Moves the image by `distance`, as far as its edges allow. */
export function panImage({ scale, x, y }: Zoom, distance: Point, { viewport, aspectRatio }: ZoomLayout): Zoom {
  'worklet';
  const imageWidth = scale * Math.min(viewport.width, viewport.height * aspectRatio);
  return {
    scale,
    x: clampOffset(x + distance.x, imageWidth, viewport.width),
    y: clampOffset(y + distance.y, imageWidth / aspectRatio, viewport.height),
  };
}

/** Multiplies the scale by `factor` around `focalPoint`, which is relative to the viewport's top left corner. */
export function scaleImage(zoom: Zoom, factor: number, focalPoint: Point, layout: ZoomLayout): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const distance = {
    x: (layout.viewport.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (layout.viewport.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return panImage({ scale, x: zoom.x, y: zoom.y }, distance, layout);
}

export function toggleZoom(zoom: Zoom, focalPoint: Point, layout: ZoomLayout): Zoom {
  'worklet';
  return zoom.scale > 1 ? NO_ZOOM : scaleImage(zoom, DOUBLE_TAP_SCALE, focalPoint, layout);
}
