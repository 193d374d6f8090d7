import {
  heldInFrame,
  scaledAbout,
  WHOLE,
} from '../../../components/generic/photos/zoom';

const FRAME = {width: 400, height: 600};
const CARD = {width: 1600, height: 1000};

test.each([
  [2, {x: 200, y: 300}, {scale: 2, x: 0, y: 0}],
  [2, {x: 0, y: 400}, {scale: 2, x: 200, y: -100}],
  [9, {x: 300, y: 300}, {scale: 5, x: -400, y: 0}],
  [0.5, {x: 0, y: 0}, WHOLE],
])('zooming by %d about %j gives %j', (factor, focus, zoom) => {
  expect(scaledAbout(WHOLE, factor, focus, FRAME)).toEqual(zoom);
});

test.each([
  [1, {x: 0, y: 0}],
  [2, {x: 200, y: 0}],
  [4, {x: 600, y: -200}],
])('at scale %d a card is dragged no further than %j', (scale, limit) => {
  expect(heldInFrame({scale, x: 9999, y: -9999}, CARD, FRAME)).toEqual({
    scale,
    ...limit,
  });
});
