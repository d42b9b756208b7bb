/** `npm run icons`: draws the app's mark, a root sign over an x, at each size that is needed. */
import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';

const BLUE = '#2563EB';
const INDIGO = '#4F46E5';
const WHITE = '#FFFFFF';
const AMBER = '#FCD34D';

/** Centred on the origin, in a square 100 wide. The x is two arcs, as it is written in algebra. */
function mark(scale: number, xColour = AMBER) {
  return `<g transform="scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-33 5l8-4 10 23 12-48h35" stroke="${WHITE}" stroke-width="6.5"/>
    <path d="M4-6c17-9 17 33 0 24M30-6c-17-9-17 33 0 24" stroke="${xColour}" stroke-width="5.5"/>
  </g>`;
}

function tile(colour: string, radius: number) {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${colour}"/>`;
}

// Android may mask away all but the middle 61% of an adaptive icon.
const ICONS: Record<string, [pixels: number, drawing: string]> = {
  icon: [1024, tile(BLUE, 0) + mark(1)],
  adaptive: [1024, mark(0.58)],
  monochrome: [1024, mark(0.58, WHITE)],
  favicon: [96, tile(BLUE, 22) + mark(1.15)],
  'splash-light': [512, tile(BLUE, 22) + mark(1)],
  'splash-dark': [512, tile(INDIGO, 22) + mark(1)],
};

for (const [name, [pixels, drawing]] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${drawing}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: pixels } }).render();
  writeFileSync(`assets/icons/${name}.png`, image.asPng());
}
