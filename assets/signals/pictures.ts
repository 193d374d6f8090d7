import type {Signal} from '../../models/signals';
import {forearm} from './arm';
import {diver} from './diver';
import {
  type Drawing,
  type SvgPath,
  paired,
  place,
  stack,
  toPaths,
} from './drawing';
import {ORBIT, arrow, swing, ticks} from './motion';
import {BOAT, JELLYFISH, SKY, TANKS, UNDERWATER, WAVES} from './scenery';

/** Functions, so that a picture is composed only when it is first shown. */
const PICTURES: Record<Signal, () => Drawing[]> = {
  ok: () => [forearm({hand: 'ring', elbow: [84, 230], wrist: [88, 160]}, 1.3)],
  okSurface: () => [
    SKY,
    diver({
      at: [100, 98],
      scale: 0.88,
      right: {hand: 'edge', elbow: [-76, 10], wrist: [-54, -44], bend: 47},
      left: {
        hand: 'edge',
        elbow: [76, 10],
        wrist: [54, -44],
        bend: -47,
        mirror: true,
      },
    }),
    WAVES,
  ],
  goUp: () => [
    forearm({hand: 'thumbOut', elbow: [-20, 126], wrist: [46, 126]}, 1.3),
    arrow([170, 146], [170, 54]),
  ],
  goDown: () => [
    forearm(
      {hand: 'thumbOut', elbow: [-20, 74], wrist: [46, 74], mirror: true},
      1.3,
    ),
    arrow([170, 54], [170, 146]),
  ],
  stop: () => [
    forearm({hand: 'palm', elbow: [94, 230], wrist: [94, 160]}, 1.3),
  ],
  levelOff: () => [
    forearm({hand: 'edge', elbow: [-20, 84], wrist: [46, 84]}, 1.25),
    swing([52, 144], [160, 144]),
  ],
  slowDown: () => [
    forearm({hand: 'edge', elbow: [-20, 98], wrist: [46, 88], bend: 6}, 1.25),
    ticks('M104 48Q130 42 156 46M114 36Q130 32 146 34'),
    arrow([100, 128], [100, 160]),
    arrow([146, 128], [146, 160]),
  ],
  safetyStop: () => [
    forearm({hand: 'threeFingers', elbow: [84, 240], wrist: [84, 172]}),
    forearm(
      {hand: 'edge', elbow: [230, 42], wrist: [150, 42], mirror: true},
      1.05,
    ),
  ],
  howMuchAir: () => [
    forearm({hand: 'palm', elbow: [140, 230], wrist: [132, 152]}, 1.2),
    forearm({hand: 'twoFingers', elbow: [-30, 192], wrist: [44, 156]}, 0.95),
    place(TANKS.unknown, {at: [40, 54]}),
  ],
  halfTank: () => [
    forearm({hand: 'edge', elbow: [106, 240], wrist: [106, 172]}),
    forearm(
      {hand: 'edge', elbow: [240, 46], wrist: [154, 46], mirror: true},
      1.1,
    ),
    place(TANKS.half, {at: [166, 146]}),
  ],
  lowOnAir: () => [
    diver({
      at: [100, 58],
      scale: 1.1,
      right: {hand: 'fist', elbow: [-70, 110], wrist: [-16, 90]},
    }),
    place(TANKS.low, {at: [170, 54]}),
  ],
  outOfAir: () => [
    diver({
      at: [106, 62],
      scale: 1.12,
      right: {hand: 'edge', elbow: [-78, 70], wrist: [-30, 48], bend: 22},
    }),
    swing([76, 152], [136, 152]),
    place(TANKS.empty, {at: [170, 54]}),
  ],
  shareAir: () => [
    diver({
      at: [76, 60],
      scale: 1.15,
      left: {hand: 'back', elbow: [84, 112], wrist: [50, 68], bend: -14},
    }),
    arrow([182, 110], [128, 82], [164, 80]),
  ],
  somethingWrong: () => [
    forearm({hand: 'spread', elbow: [-20, 94], wrist: [36, 94]}, 1.1),
    swing([156, 44], [156, 156], [200, 100]),
    ticks(
      'M66 52Q84 38 106 38M72 39Q84 30 98 29M56 158Q74 172 96 165M62 173Q74 180 90 177',
    ),
  ],
  earProblem: () => [
    diver({
      at: [128, 66],
      scale: 1.1,
      right: {hand: 'oneFinger', elbow: [-92, 102], wrist: [-75, 47], bend: 15},
    }),
    ticks('M88 56l-4 -9M82 62l-9 -5'),
  ],
  cold: () => [
    diver({
      at: [100, 54],
      right: {
        hand: 'back',
        elbow: [-50, 128],
        wrist: [8, 106],
        bend: -6,
        mirror: true,
      },
      left: {hand: 'back', elbow: [50, 128], wrist: [-8, 106], bend: 6},
    }),
    ticks(
      'M26 96l-6 8l6 8l-6 8l6 8l-6 8M174 96l6 8l-6 8l6 8l-6 8l6 8M54 40l-5 7l5 7l-5 7l5 7M146 40l5 7l-5 7l5 7l-5 7',
    ),
  ],
  helpSurface: () => [
    SKY,
    diver({
      at: [118, 112],
      scale: 0.78,
      right: {hand: 'palm', elbow: [-60, 14], wrist: [-60, -42]},
    }),
    swing([26, 52], [138, 40], [74, -10]),
    WAVES,
  ],
  danger: () => [
    diver({
      at: [32, 70],
      scale: 0.8,
      left: {hand: 'fist', elbow: [78, 67], wrist: [112, 63]},
    }),
    place(JELLYFISH, {at: [174, 106], scale: 0.9}),
    ticks('M174 82V72M162 85l-5 -8M186 85l5 -8'),
  ],
  thatWay: () => [
    forearm(
      {hand: 'thumbOut', elbow: [76, 230], wrist: [76, 160], mirror: true},
      1.3,
    ),
    arrow([56, 38], [152, 38]),
  ],
  turnAround: () => [
    place(ORBIT, {at: [108, 36]}),
    forearm({hand: 'oneFinger', elbow: [88, 240], wrist: [88, 174]}, 1.05),
  ],
  stayTogether: () => [
    paired(
      stack(
        forearm(
          {hand: 'oneFinger', elbow: [44, 230], wrist: [62, 156], bend: -9},
          1.1,
        ),
        arrow([22, 54], [58, 54]),
      ),
    ),
  ],
  comeHere: () => [
    forearm(
      {
        hand: 'beckoning',
        elbow: [-20, 150],
        wrist: [50, 142],
        mirror: true,
        bend: 4,
      },
      1.3,
    ),
    arrow([164, 68], [82, 52], [132, 16]),
  ],
  look: () => [
    diver({
      at: [72, 58],
      scale: 1.05,
      right: {hand: 'vee', elbow: [-48, 114], wrist: [-4, 64], bend: -32},
      left: {
        hand: 'oneFinger',
        elbow: [52, 126],
        wrist: [66, 90],
        bend: 34,
        mirror: true,
      },
    }),
    arrow([116, 56], [170, 56]),
  ],
  boat: () => [
    paired(
      forearm(
        {
          hand: 'cupped',
          elbow: [48, 240],
          wrist: [72, 172],
          bend: -26,
          mirror: true,
        },
        1.05,
      ),
    ),
    place(BOAT, {at: [100, 32]}),
  ],
};

export function signalPaths(signal: Signal): SvgPath[] {
  return toPaths(stack(UNDERWATER, ...PICTURES[signal]()));
}
