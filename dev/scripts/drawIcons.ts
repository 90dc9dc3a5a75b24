/** Renders the app's icon, adaptive icon and splash image into assets/. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './chromium';
import { PROJECT_ROOT } from './project';

const INK = '#111111';
const PAPER = '#F9F8F5';
const GREEN = '#3DBB85';
const IMAGE_SIZE = 1024;

// A location pin whose head holds a banknote: the teller's counter, out in the field.
const PIN_PATH = 'M0 340C-70 260-264 110-264-76a264 264 0 0 1 528 0C264 110 70 260 0 340Z';

function drawMark(scale: number, pinColor: string, noteColor: string): string {
  const note = '<rect x="-168" y="-180" width="336" height="208" rx="36"/>';
  const noteDetails =
    '<circle cy="-76" r="54"/><circle cx="-112" cy="-76" r="16"/><circle cx="112" cy="-76" r="16"/>';
  return `
    <g transform="scale(${scale})" stroke-linejoin="round">
      <mask id="cutout"><path d="${PIN_PATH}" fill="#fff"/><g fill="#000">${note}</g></mask>
      <path d="${PIN_PATH}" fill="${pinColor}" mask="url(#cutout)"/>
      <g fill="${noteColor}">${note}</g>
      <g fill="${pinColor}">${noteDetails}</g>
    </g>`;
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="${INK}"/>`;
}

// Android crops an adaptive icon to a circle of 61% of its width.
const IMAGES = {
  'icon.png': drawBackground(0) + drawMark(1, PAPER, GREEN),
  'adaptive-icon.png': drawMark(0.7, PAPER, GREEN),
  'monochrome-icon.png': drawMark(0.7, PAPER, 'none'),
  'splash-icon.png': drawMark(1.4, INK, GREEN),
};

async function renderImages(): Promise<void> {
  const browser = await chromium.launch(getChromiumOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [fileName, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<svg viewBox="-512 -512 1024 1024" style="position:fixed;inset:0">${shapes}</svg>`,
    );
    await page.screenshot({ path: path.join(PROJECT_ROOT, 'assets', fileName), omitBackground: true });
  }
  await browser.close();
}

void renderImages();
