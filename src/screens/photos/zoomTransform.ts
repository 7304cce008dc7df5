export const MAX_ZOOM_SCALE = 5;

export interface Point {
  x: number;
  y: number;
}

/** The translation is in viewport points, and applies after scaling about the center. */
export interface ZoomTransform extends Point {
  scale: number;
}

export interface ZoomBounds {
  width: number;
  height: number;
  /** The photo's width divided by its height. Unzoomed, the photo fits inside the viewport. */
  aspectRatio: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, contentSize: number, viewportSize: number): number {
  'worklet';
  const maxOffset = Math.max(0, (contentSize - viewportSize) / 2);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** Moves the photo, but never an edge of it inside the viewport. */
export function panTransform(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const photoWidth = Math.min(bounds.width, bounds.height * bounds.aspectRatio) * scale;
  return {
    scale,
    x: clampOffset(x + delta.x, photoWidth, bounds.width),
    y: clampOffset(y + delta.y, photoWidth / bounds.aspectRatio, bounds.height),
  };
}

/** Scales the photo about `focus`, which is relative to the viewport's top left corner. */
export function zoomTransform(
  transform: ZoomTransform,
  targetScale: number,
  focus: Point,
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_ZOOM_SCALE, Math.max(1, targetScale));
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x - focus.x + bounds.width / 2) * growth,
    y: (transform.y - focus.y + bounds.height / 2) * growth,
  };
  return panTransform({ x: transform.x, y: transform.y, scale }, delta, bounds);
}
