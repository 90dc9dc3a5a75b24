import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps } from '@/lib/adapters';

import { drawPicture, toPhoto, type PictureSubject } from '../pictures/drawPhoto';

const SUBJECT_PATTERNS: [RegExp, PictureSubject][] = [
  [/back of|\bID back\b/i, 'idBack'],
  [/front of|\bID front\b|passport/i, 'idFront'],
  [/\bshop/i, 'shop'],
  [/\bdocument/i, 'document'],
  [/\bcustomer|\bface\b/i, 'portrait'],
];
// Pictures are landscape; these have margins wide enough to crop to the phone's upright frame.
const UPRIGHT_SUBJECTS: PictureSubject[] = ['portrait', 'document'];

/** Chooses the subject from the nearest text on screen, as the person holding the phone would. */
function findSubject(element: HTMLElement | null): PictureSubject {
  if (!element) return 'document';
  const match = SUBJECT_PATTERNS.find(([pattern]) => pattern.test(element.innerText));
  return match?.[1] ?? findSubject(element.parentElement);
}

export function CameraViewfinder({ ref, style, onReady }: CameraPreviewProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  function drawFrame(): HTMLCanvasElement {
    const canvas = canvasRef.current!;
    const subject = findSubject(canvas);
    drawPicture(canvas, subject);
    canvas.style.objectFit = UPRIGHT_SUBJECTS.includes(subject) ? 'cover' : 'contain';
    return canvas;
  }

  const startCamera = useEffectEvent(() => {
    drawFrame();
    onReady();
  });
  useEffect(() => startCamera(), []);
  useImperativeHandle(ref, () => ({ takePhoto: async () => toPhoto(drawFrame()) }));

  return (
    <View style={style}>
      <canvas ref={canvasRef} aria-hidden style={{ position: 'absolute', width: '100%', height: '100%' }} />
    </View>
  );
}
