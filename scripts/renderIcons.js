// Draws the app's icons and splash images and writes them to assets/: node scripts/renderIcons.js
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { getChromiumLaunchOptions } = require('./chromium');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

const ESPRESSO = '#2f1d14';
const MOCHA = '#54341f';
const CREAM = '#fbf0e1';
const CARAMEL = '#d18b4a';

// Shapes are centred on the origin, in units where the stamp's radius is about 100.
const SCALLOP_COUNT = 22;
const ROUTE_RADIUS = 68;
const ROUTE_DOT_COUNT = 30;
const DOTS_PER_STOP = 10;

const BEAN_OUTLINE = 'M0-52C23-52 38-29 38 0S23 52 0 52-38 29-38 0-23-52 0-52Z';
const BEAN_CREASE = 'M5-48C-15-31-15-15-4 2S6 31-5 48C15 31 15 15 4-2S-6-31 5-48Z';

function getCirclePoints(radius, pointCount) {
  return Array.from({ length: pointCount }, (unused, index) => {
    const angle = (2 * Math.PI * index) / pointCount;
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  });
}

function drawScallopedEdge() {
  const [first, ...others] = getCirclePoints(94, SCALLOP_COUNT);
  const arcs = [...others, first].map(({ x, y }) => `A17 17 0 0 1 ${x} ${y}`);
  return `<path d="M${first.x} ${first.y}${arcs.join('')}Z" fill="white" />`;
}

/** Draws a dotted round trip with a few larger stops. */
function drawRoute(color) {
  const dots = getCirclePoints(ROUTE_RADIUS, ROUTE_DOT_COUNT).map(
    ({ x, y }, index) =>
      `<circle cx="${x}" cy="${y}" r="${index % DOTS_PER_STOP === 0 ? 5.6 : 2.3}" />`
  );
  return `<g fill="${color}" transform="rotate(60)">${dots.join('')}</g>`;
}

/** The ring, the route and the bean are cut out, so the stamp also works as a one-colour mask. */
function drawStamp({ color, routeColor }) {
  return `
    <mask id="stamp">
      ${drawScallopedEdge()}
      <circle r="83" fill="none" stroke="black" stroke-width="3.4" />
      ${routeColor ? '' : drawRoute('black')}
      <g transform="rotate(32)">
        <path d="${BEAN_OUTLINE}" fill="black" />
        <path d="${BEAN_CREASE}" fill="white" />
      </g>
    </mask>
    <circle r="102" fill="${color}" mask="url(#stamp)" />
    ${routeColor ? drawRoute(routeColor) : ''}`;
}

function drawBackground(cornerRadius) {
  return `
    <linearGradient id="background" x2="0.6" y2="1">
      <stop stop-color="${MOCHA}" />
      <stop offset="1" stop-color="${ESPRESSO}" />
    </linearGradient>
    <rect x="-100" y="-100" width="200" height="200" rx="${cornerRadius}" fill="url(#background)" />`;
}

function drawImage({ sizePx, scale, stamp, background = '' }) {
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="-100 -100 200 200" display="block">
      ${background}
      <g transform="scale(${scale})">${stamp}</g>
    </svg>`;
}

const CREAM_STAMP = drawStamp({ color: CREAM, routeColor: CARAMEL });
const ESPRESSO_STAMP = drawStamp({ color: ESPRESSO, routeColor: CARAMEL });
const MONOCHROME_STAMP = drawStamp({ color: 'white' });

// Android guarantees only the central 61% of an adaptive icon.
const IMAGES = {
  'icon.png': { sizePx: 1024, scale: 0.8, stamp: CREAM_STAMP, background: drawBackground(0) },
  'logo.png': { sizePx: 192, scale: 0.8, stamp: CREAM_STAMP, background: drawBackground(45) },
  'adaptive-icon.png': { sizePx: 1024, scale: 0.54, stamp: CREAM_STAMP },
  'adaptive-icon-monochrome.png': { sizePx: 1024, scale: 0.54, stamp: MONOCHROME_STAMP },
  'splash-light.png': { sizePx: 640, scale: 0.98, stamp: ESPRESSO_STAMP },
  'splash-dark.png': { sizePx: 640, scale: 0.98, stamp: CREAM_STAMP },
};

async function renderIcons() {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const [fileName, image] of Object.entries(IMAGES)) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(`<body style="margin: 0">${drawImage(image)}</body>`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderIcons();
