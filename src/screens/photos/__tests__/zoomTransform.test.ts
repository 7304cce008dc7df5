import { IDENTITY_TRANSFORM, MAX_ZOOM_SCALE, panTransform, zoomTransform } from '../zoomTransform';

/** The unzoomed photo is 400 by 400 points. */
const BOUNDS = { width: 400, height: 800, aspectRatio: 1 };
const CENTER = { x: 200, y: 400 };

describe('zoomTransform', () => {
  it('does not move the focal point', () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, 4, { x: 300, y: 350 }, BOUNDS)).toEqual({
      scale: 4,
      x: -300,
      y: 150,
    });
  });

  it('limits the scale', () => {
    expect(zoomTransform(IDENTITY_TRANSFORM, 50, CENTER, BOUNDS).scale).toBe(MAX_ZOOM_SCALE);
  });

  it('centers the photo when it zooms out completely', () => {
    const { scale, x, y } = zoomTransform({ scale: 4, x: -300, y: 150 }, 0.2, CENTER, BOUNDS);
    expect([scale, Math.abs(x), Math.abs(y)]).toEqual([1, 0, 0]);
  });
});

describe('panTransform', () => {
  it('stops at the edge of the photo, and does not move along an axis on which the photo fits', () => {
    expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 900, y: 900 }, BOUNDS)).toEqual({
      scale: 2,
      x: 200,
      y: 0,
    });
  });
});
