export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** A picture enlarged about its centre, which then lies at `x`, `y` from the frame's. */
export type Zoom = Point & {scale: number};

export const WHOLE: Zoom = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 5;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** What is under `focus`, a point from the frame's top left corner, stays there. */
export function scaledAbout(
  zoom: Zoom,
  factor: number,
  focus: Point,
  frame: Size,
): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const moved = (centre: number, fixed: number): number =>
    fixed + ((centre - fixed) * scale) / zoom.scale;
  return {
    scale,
    x: moved(zoom.x, focus.x - frame.width / 2),
    y: moved(zoom.y, focus.y - frame.height / 2),
  };
}

/** A picture moves only as far as it overhangs the frame. At scale 1 it just fits. */
export function heldInFrame(
  {scale, x, y}: Zoom,
  picture: Size,
  frame: Size,
): Zoom {
  const fit = Math.min(
    frame.width / picture.width,
    frame.height / picture.height,
  );
  function held(shift: number, side: keyof Size): number {
    const overhang = (picture[side] * fit * scale - frame[side]) / 2;
    return overhang > 0 ? clamp(shift, -overhang, overhang) : 0;
  }
  return {scale, x: held(x, 'width'), y: held(y, 'height')};
}
