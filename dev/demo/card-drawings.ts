import type {Drawing} from './records';

export interface PrintedCard {
  issuer: string;
  title: string;
  emblem: keyof typeof EMBLEMS;
  colours: [light: string, dark: string];
  /** Label and value pairs for the back. */
  lines: Array<[string, string]>;
}

const EMBLEMS = {
  shield:
    'M0-110Q44-80 92-80V0C92 60 50 100 0 122C-50 100-92 60-92 0V-80Q-44-80 0-110zM-16-50V-16H-50V16H-16V50H16V16H50V-16H16V-50z',
  manta:
    'M0-46C10-46 14-52 18-64C26-54 24-42 22-36C70-36 130-16 176 34C120 18 70 30 26 66C14 74 8 78 4 84L0 170L-4 84C-8 78-14 74-26 66C-70 30-120 18-176 34C-130-16-70-36-22-36C-24-42-26-54-18-64C-14-52-10-46 0-46z',
};
const FISH = 'M0 0Q14-11 28 0L37-7V7L28 0Q14 11 0 0z';

function text(
  x: number,
  y: number,
  size: number,
  fill: string,
  content: string,
  weight = 400,
): string {
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}">${content}</text>`;
}

function front({
  issuer,
  title,
  emblem,
  colours: [light, dark],
}: PrintedCard): string {
  const shoal = Array.from({length: 11}, (_, index) => {
    const x = 70 + index * 27;
    const y = 250 + Math.sin(index * 2.4) * 42 - index * 4;
    return `<path d="${FISH}" transform="translate(${x} ${y})"/>`;
  });
  return `<linearGradient id="sea" x2="0.2" y2="1"><stop stop-color="${light}"/><stop offset="1" stop-color="${dark}"/></linearGradient>
    <rect width="856" height="540" fill="url(#sea)"/>
    <path d="M520 0h50L360 540H200zM620 0h40L620 540H500zM720 0h50L856 380V540H780z" fill="#fff" opacity="0.09"/>
    <path d="${EMBLEMS[emblem]}" transform="translate(620 190) rotate(${emblem === 'manta' ? 28 : 0}) scale(1.1)" fill="${dark}"/>
    <g fill="#fff" opacity="0.5">${shoal.join('')}</g>
    <rect y="404" width="856" height="136" fill="#f7f5ef"/>
    <rect y="396" width="856" height="8" fill="#e8b33a"/>
    ${text(48, 92, 50, '#fff', issuer, 700)}
    ${text(48, 488, 44, dark, title, 700)}`;
}

function back({
  issuer,
  title,
  colours: [light, dark],
  lines,
}: PrintedCard): string {
  const details = lines.map(
    ([label, value], index) =>
      text(290, 160 + index * 78, 19, '#66727a', label.toUpperCase()) +
      text(290, 194 + index * 78, 30, '#1b252b', value, 700),
  );
  return `<rect width="856" height="540" fill="#f7f5ef"/>
    <rect width="856" height="96" fill="${dark}"/>
    ${text(48, 60, 32, '#fff', `${issuer} · ${title}`, 700)}
    <rect x="48" y="140" width="200" height="250" rx="8" fill="${light}" opacity="0.3"/>
    <g fill="${dark}" opacity="0.6"><circle cx="148" cy="236" r="50"/><path d="M62 390C62 270 234 270 234 390z"/></g>
    ${details.join('')}
    ${text(48, 500, 19, '#66727a', 'Specimen for the demo account. Not valid for diving.')}`;
}

/** One side of an invented card, with no real logo or design. */
export function drawCard(card: PrintedCard, side: 'front' | 'back'): Drawing {
  return {
    width: 1284,
    height: 810,
    shapes: `<g transform="scale(1.5)" font-family="sans-serif">${{front, back}[side](card)}</g>`,
  };
}
