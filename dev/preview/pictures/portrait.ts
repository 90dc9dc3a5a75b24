import { fillBackground, fillBox, fillEllipse, type Context } from './shapes';

const SKIN_COLOR = '#8D5A3B';
const HAIR_COLOR = '#1E1511';

/** Draws a head and shoulders in a 600x800 box at the origin. */
export function drawPerson(context: Context): void {
  fillEllipse(context, HAIR_COLOR, [125, 60, 350, 340]);
  fillBox(context, '#27567B', [30, 560, 540, 400], 150);
  fillBox(context, '#7A4B30', [240, 440, 120, 180], 56);
  fillEllipse(context, SKIN_COLOR, [140, 290, 50, 80]);
  fillEllipse(context, SKIN_COLOR, [410, 290, 50, 80]);
  fillEllipse(context, SKIN_COLOR, [160, 150, 280, 360]);
  for (const eyeX of [218, 334]) {
    fillBox(context, HAIR_COLOR, [eyeX - 4, 270, 56, 9], 5);
    fillEllipse(context, '#F4EFE8', [eyeX, 298, 48, 24]);
    fillEllipse(context, HAIR_COLOR, [eyeX + 13, 299, 22, 22]);
  }
  fillEllipse(context, '#774930', [273, 362, 54, 28]);
  context.strokeStyle = '#5A2E22';
  context.lineWidth = 10;
  context.lineCap = 'round';
  context.beginPath();
  context.arc(300, 365, 75, 0.3 * Math.PI, 0.7 * Math.PI);
  context.stroke();
}

export function drawPortrait(context: Context): void {
  fillBackground(context, '#E4DDCD', '#BDB39E');
  context.translate(300, 100);
  drawPerson(context);
}
