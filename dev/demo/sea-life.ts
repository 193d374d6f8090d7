import type {Chance} from './chance';

// Animals face right and are centred on the origin; corals stand on it.

export function several(
  count: number,
  draw: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => draw(index)).join('');
}

export function fish(body: string, fins: string): string {
  return `
    <path d="M-22 0-46-15Q-38 0-46 15ZM-12-9Q0-24 14-11ZM-8 10-4 19 6 11Z" fill="${fins}"/>
    <path d="M-28 0Q8-27 34 0 8 25-28 0Z" fill="${body}"/>
    <path d="M-20 2Q8 9 31 3 8 23-20 2Z" fill="#fff" opacity=".3"/>
    <circle cx="22" cy="-2" r="2.2" fill="#06283d"/>`;
}

export const SHARK = `
  <path d="M95 30Q120 90 85 135 60 90 50 35Z" fill="#27485c"/>
  <path d="M-215-8Q-255-60-320-105-305-45-270 2-285 30-295 68-250 45-215 14ZM-140-22-172-52-170-16ZM-85 35-125 72-120 28Z" fill="#35596e"/>
  <path d="M70-52Q30-140-12-150-32-145-22-105-20-70-38-46Z" fill="#3f657a"/>
  <path d="M18-132Q3-147-12-150-30-146-25-122Z" fill="#eef6f8"/>
  <path d="M300 2Q220-62 60-60-90-52-235-6V12Q-80 50 70 54 240 50 300 2Z" fill="#cfe3ea"/>
  <path d="M300 2Q220-62 60-60-90-52-235-6V8Q-60 26 70 20 200 22 300 2Z" fill="#476f84"/>
  <path d="M125 20Q75 130-20 172-42 172-28 146 25 85 50 20Z" fill="#3a6076"/>
  <path d="M10 156Q-5 166-20 172-42 172-28 146L-18 134Z" fill="#eef6f8"/>
  <path d="M172-14q-8 18 0 38M159-15q-8 19 0 40M146-15q-8 19 0 40M262 23q-22 8-42 2" fill="none" stroke="#223f50" stroke-width="3" stroke-linecap="round"/>
  <circle cx="243" cy="-8" r="5" fill="#0b1c26"/>`;

export const TURTLE = `
  <path d="M85-20Q110-130 10-175 55-100 35-30ZM-120 10Q-190 5-222 48-160 62-100 35Z" fill="#56754f"/>
  <path d="M100-15Q150-22 172-42 232-58 252-14 240 14 185 14 150 22 105 35Z" fill="#93ab76"/>
  <path d="M-150 12Q0 100 135 18Z" fill="#e2dcae"/>
  <path d="M-165 12Q-90-98 20-90 105-82 140 12 0 52-165 12Z" fill="#6b5b35"/>
  <path d="M-142 0Q0 32 130-4M-98-44-62-30-30-52 14-38 52-58 84-36 112-38M-62-30-74 12M14-38 12 15M84-36 88 5M-30-52-36-82M52-58 50-84" fill="none" stroke="#c9b676" stroke-width="4" stroke-linejoin="round"/>
  <path d="M118 20Q130 130-25 188 50 110 58 32Z" fill="#7f9a66"/>
  <path d="M92 50Q82 115 22 156" fill="none" stroke="#4c6440" stroke-width="15" stroke-dasharray="5 21" stroke-linecap="round"/>
  <path d="M250-12Q228-3 208-6" fill="none" stroke="#3d5236" stroke-width="3"/>
  <circle cx="218" cy="-26" r="7" fill="#14231a"/>`;

function branches(chance: Chance, depth: number): string {
  const twigs = depth > 0 ? [-24, 24] : [];
  return `<path d="M0 0V-52"/>${twigs
    .map(
      angle =>
        `<g transform="translate(0 -50) rotate(${angle + chance.between(-12, 12)}) scale(.76)">${branches(chance, depth - 1)}</g>`,
    )
    .join('')}`;
}

export function branchingCoral(colour: string, chance: Chance): string {
  return `<g stroke="${colour}" stroke-width="14" stroke-linecap="round">${several(3, index => `<g transform="rotate(${(index - 1) * 32})">${branches(chance, 4)}</g>`)}</g>`;
}

export function domeCoral(colour: string): string {
  return `<ellipse rx="80" ry="62" fill="${colour}"/>${several(5, ring => `<ellipse cy="-8" rx="${12 + ring * 14}" ry="${8 + ring * 10}" fill="none" stroke="#06283d" stroke-opacity=".22" stroke-width="5" stroke-dasharray="9 11" stroke-linecap="round"/>`)}`;
}

export function tubeSponge(colour: string, chance: Chance): string {
  return several(4, index => {
    const height = chance.between(80, 160);
    return `<g transform="rotate(${index * 15 - 22})"><path d="M-9 10Q-22-${height / 2}-15-${height}H15Q22-${height / 2} 9 10Z" fill="${colour}"/><ellipse cy="-${height}" rx="13" ry="6" fill="#1b2a44" stroke="${colour}" stroke-width="4"/></g>`;
  });
}
