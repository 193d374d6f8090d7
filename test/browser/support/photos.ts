import {seededChance} from '../../../dev/demo/chance';
import {drawScene, type SceneName} from '../../../dev/demo/scenes';
import {toJpeg} from '../../../dev/demo/seed-demo';

/** A JPEG to hand to `phone.pickFiles`. */
export async function samplePhoto(scene: SceneName = 'turtle') {
  return {
    name: `${scene}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await toJpeg(drawScene(scene, seededChance(1))),
  };
}
