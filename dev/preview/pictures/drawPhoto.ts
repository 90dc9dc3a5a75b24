import type { Photo } from '@/lib/adapters';

import { drawDocument } from './document';
import { drawIdBack, drawIdFront } from './idCard';
import { drawPortrait } from './portrait';
import { PICTURE_HEIGHT, PICTURE_WIDTH } from './shapes';
import { drawShop } from './shop';

const DRAW_FUNCTIONS = {
  idFront: drawIdFront,
  idBack: drawIdBack,
  portrait: drawPortrait,
  shop: drawShop,
  document: drawDocument,
};

export type PictureSubject = keyof typeof DRAW_FUNCTIONS;

let photoCount = 0;

export function drawPicture(canvas: HTMLCanvasElement, subject: PictureSubject): void {
  // Setting a dimension also resets the context's transform and clipping region.
  canvas.width = PICTURE_WIDTH;
  canvas.height = PICTURE_HEIGHT;
  DRAW_FUNCTIONS[subject](canvas.getContext('2d')!);
}

/** The media type parameter makes each URI distinct, as file URIs are. */
export function toPhoto(canvas: HTMLCanvasElement): Photo {
  photoCount += 1;
  const uri = canvas.toDataURL('image/jpeg', 0.8).replace(';base64,', `;index=${photoCount};base64,`);
  return { uri, width: canvas.width, height: canvas.height };
}

export function drawPhoto(subject: PictureSubject): Photo {
  const canvas = document.createElement('canvas');
  drawPicture(canvas, subject);
  return toPhoto(canvas);
}
