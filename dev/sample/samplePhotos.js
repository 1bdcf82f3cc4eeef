export const SAMPLE_PHOTO_SIZE = { width: 1000, height: 750 };

const PALETTES = [
  { table: '#b98a5e', saucer: '#f6f0e6', drink: '#a5652f', cupX: 540 },
  { table: '#54685c', saucer: '#efe6d6', drink: '#86a552', cupX: 440 },
  { table: '#d9c3a5', saucer: '#3f5a6e', drink: '#8a4b22', cupX: 520 },
  { table: '#6b4634', saucer: '#e9dac4', drink: '#b97a40', cupX: 470 },
  { table: '#e4d9cf', saucer: '#c98d8d', drink: '#d99aa5', cupX: 500 },
  { table: '#39424e', saucer: '#d8a94f', drink: '#7a4524', cupX: 550 },
  { table: '#a9714b', saucer: '#50705f', drink: '#c08a52', cupX: 450 },
];

function buildSvg({ table, saucer, drink, cupX }) {
  const heart = 'M0 92C-130 10-95-105 0-52 95-105 130 10 0 92Z';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="750">
    <rect width="1000" height="750" fill="${table}"/>
    <path d="M0 130 1000 70M0 310 1000 250M0 490 1000 430M0 670 1000 610" stroke="#0002" stroke-width="5"/>
    <g transform="translate(${cupX} 375)">
      <circle cx="18" cy="22" r="290" fill="#0002"/><circle r="290" fill="${saucer}"/>
      <circle cx="12" cy="14" r="204" fill="#0002"/>
      <rect x="170" y="-32" width="125" height="64" rx="32" fill="#fff"/>
      <circle r="200" fill="#fff"/><circle r="174" fill="${drink}"/>
      <path d="${heart}" fill="#fbf0dc"/>
      <path d="${heart}" transform="scale(.55)" fill="none" stroke="${drink}" stroke-opacity=".55" stroke-width="13"/>
    </g>
  </svg>`;
}

export const SAMPLE_PHOTO_SVGS = PALETTES.map(buildSvg);

async function renderJpeg(svg) {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(SAMPLE_PHOTO_SIZE.width, SAMPLE_PHOTO_SIZE.height);
  canvas.getContext('2d').drawImage(image, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns the JPEG bytes of several drawings of a latte. */
export function renderSamplePhotos() {
  return Promise.all(SAMPLE_PHOTO_SVGS.map(renderJpeg));
}
