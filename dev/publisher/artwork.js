import { join } from 'node:path';
import { renderAsync } from '@resvg/resvg-js';

const SIZE_PX = 720;
const FONT_PATH = join(__dirname, '../../assets/fonts/HankenGrotesk-Bold.ttf');

const repeat = (count, drawShape) =>
  Array.from({ length: count }, (_, index) => drawShape(index)).join('');

const drawRings = (x, y, spacing, width, color) =>
  repeat(
    14,
    index =>
      `<circle cx="${x}" cy="${y}" r="${(index + 1) * spacing}" fill="none" stroke="${color}" stroke-width="${width}"/>`,
  );

// Shapes use a 100 x 100 view box.
const COVERS = {
  'long-ago-today': {
    background: '#24424f',
    textColor: '#f2b85f',
    lines: ['Long Ago', 'Today'],
    shapes:
      '<path d="M0 68 100 50V100H0z" fill="#16303b"/><circle cx="70" cy="32" r="20" fill="#f2b85f"/>',
  },
  'small-kitchens': {
    background: '#c8472d',
    textColor: '#fff3e0',
    lines: ['Small', 'Kitchens'],
    shapes: drawRings(88, 8, 15, 7, '#d3674f'),
  },
  'night-shift': {
    background: '#1c1a33',
    textColor: '#c9bfff',
    lines: ['Night Shift'],
    shapes:
      '<circle cx="55" cy="35" r="18" fill="#c9bfff"/><circle cx="65" cy="29" r="15" fill="#1c1a33"/><g fill="#c9bfff"><circle cx="20" cy="20" r=".9"/><circle cx="84" cy="52" r=".7"/><circle cx="27" cy="55" r=".6"/></g>',
  },
  'field-notes': {
    background: '#4d6b3c',
    textColor: '#f3f5dc',
    lines: ['Field Notes'],
    shapes: repeat(
      10,
      index =>
        `<path d="M${index * 17} -5l-50 110" stroke="#5f7c4e" stroke-width="7"/>`,
    ),
  },
  'the-ledger': {
    background: '#f0d9a6',
    textColor: '#3a2c12',
    lines: ['The Ledger'],
    shapes: '<path d="M0 0H60L0 60z" fill="#d9a441"/>',
  },
  'deep-water': {
    background: '#16628a',
    textColor: '#eaf7ff',
    lines: ['Deep Water'],
    shapes: drawRings(50, -8, 14, 5, '#35789b'),
  },
  'plain-maths': {
    background: '#f5f1ea',
    textColor: '#b92f2f',
    lines: ['Plain', 'Maths'],
    shapes:
      '<path d="M68 0h32v34H68z" fill="#b92f2f"/><path d="M68 34h32v66H68z" fill="#222"/>',
  },
  'second-half': {
    background: '#0f5c4a',
    textColor: '#eaffd0',
    lines: ['Second Half'],
    shapes:
      '<circle cx="50" r="39" fill="none" stroke="#eaffd0" stroke-width="2"/>',
  },
  'paper-boats': {
    background: '#e8a2a0',
    textColor: '#4a1830',
    lines: ['Paper Boats'],
    shapes: '<path d="M30 0h70v70z" fill="#f1c7c6"/>',
  },
  'back-room': {
    background: '#3b2620',
    textColor: '#f6d9a8',
    lines: ['The Back', 'Room'],
    shapes:
      '<path d="M62 54V27a13 13 0 0 1 26 0v27z" fill="#f2b85f"/><path d="M62 54h26L74 100H8z" fill="#523626"/>',
  },
  'liner-notes': {
    background: '#5b3a8c',
    textColor: '#ffe9d6',
    lines: ['Liner Notes'],
    shapes:
      '<circle cx="64" cy="32" r="36" fill="#1e1530"/><g fill="none" stroke="#3a2c55"><circle cx="64" cy="32" r="28"/><circle cx="64" cy="32" r="20"/></g><circle cx="64" cy="32" r="11" fill="#ff9466"/><circle cx="64" cy="32" r="1.5" fill="#1e1530"/>',
  },
  'daily-tide': {
    background: '#d8ecea',
    textColor: '#fff',
    lines: ['The Daily', 'Tide'],
    shapes: `<circle cx="28" cy="30" r="13" fill="#ef7b55"/>${[
      '#7fbfbd',
      '#3f9599',
      '#1d6670',
    ]
      .map(
        (color, index) =>
          `<path d="M${-index * 12} ${34 + index * 9}q12-8 25 0t25 0 25 0 25 0 25 0V100H0z" fill="${color}"/>`,
      )
      .join('')}`,
  },
};

const pngsBySlug = new Map();

function drawCover({ background, textColor, lines, shapes }) {
  const texts = lines.map(
    (line, index) =>
      `<text x="8" y="${90 - (lines.length - 1 - index) * 16}">${line}</text>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>${shapes}
    <g font-size="15" letter-spacing="-.2" fill="${textColor}">${texts.join('')}</g>
  </svg>`;
}

export const hasArtwork = slug => slug in COVERS;

export async function getArtworkPng(slug) {
  if (!pngsBySlug.has(slug)) {
    const image = await renderAsync(drawCover(COVERS[slug]), {
      fitTo: { mode: 'width', value: SIZE_PX },
      font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
    });
    pngsBySlug.set(slug, image.asPng());
  }
  return pngsBySlug.get(slug);
}
