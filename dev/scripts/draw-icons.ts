import {mkdir} from 'node:fs/promises';
import {dirname} from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {MARK} from '../../assets/mark';
import {lightTheme} from '../../stylesheets/themes';

const {black, navy, sea, sky, white} = lightTheme;
const {cx, cy, r} = MARK.circle;

const rim = (color: string) =>
  `<circle cx="${cx}" cy="${cy}" r="${r}" fill="none" stroke="${color}" stroke-width="${MARK.rimWidth}"/>`;
const line = (color: string) =>
  `<path d="${MARK.line}" stroke="${color}" stroke-width="${MARK.lineWidth}"/>`;
const shape = (path: string, color: string) =>
  `<path d="${path}" fill="${color}"/>`;

const IN_COLOR = `
  <circle cx="${cx}" cy="${cy}" r="${r}" fill="${white}"/>
  ${shape(MARK.water, sea)}${line(navy)}${shape(MARK.lead, white)}${rim(navy)}`;

/** Android keeps only the opacity of themed and notification icons. */
const STENCIL = `
  <mask id="stencil">
    ${shape(MARK.water, white)}${line(white)}${shape(MARK.lead, black)}${rim(white)}
  </mask>
  <rect width="${2 * cx}" height="${2 * cy}" fill="${white}" mask="url(#stencil)"/>`;

/** The mark, `size` points wide, in the middle of a square of `side` points. */
function draw(art: string, size: number, side: number, scale: number): Sharp {
  const view = (2 * cx * side) / size;
  const corner = cx - view / 2;
  const pixels = side * scale;
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${view} ${view}">${art}</svg>`,
    ),
  );
}

const IOS = 'ios/Leadline/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const PICTURES: Record<string, Sharp>[] = [
  {
    // The App Store refuses an icon with an alpha channel.
    [`${IOS}/AppIcon.appiconset/AppIcon.png`]: draw(
      IN_COLOR,
      780,
      1024,
      1,
    ).flatten({background: sky}),
  },
  ...[2, 3].map(scale => ({
    [`${IOS}/LaunchMark.imageset/LaunchMark@${scale}x.png`]: draw(
      IN_COLOR,
      128,
      128,
      scale,
    ),
  })),
  ...Object.entries(DENSITIES).map(([density, scale]) => {
    const mipmap = `${ANDROID}/mipmap-${density}/ic_launcher`;
    const drawable = `${ANDROID}/drawable-${density}`;
    return {
      // A launcher shows the middle 72 of 108 points, and a splash screen 192 of 288.
      [`${mipmap}_foreground.png`]: draw(IN_COLOR, 55, 108, scale),
      [`${mipmap}_monochrome.png`]: draw(STENCIL, 46, 108, scale),
      [`${drawable}/launch_mark.png`]: draw(IN_COLOR, 128, 288, scale),
      [`${drawable}/ic_notification.png`]: draw(STENCIL, 22, 24, scale),
    };
  }),
];

async function main(): Promise<void> {
  for (const [path, picture] of PICTURES.flatMap(set => Object.entries(set))) {
    await mkdir(dirname(path), {recursive: true});
    await picture.png({compressionLevel: 9}).toFile(path);
  }
}

void main();
