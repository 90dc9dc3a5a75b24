export type Context = CanvasRenderingContext2D;
export type Box = [x: number, y: number, width: number, height: number];

export const PICTURE_WIDTH = 1200;
export const PICTURE_HEIGHT = 900;

export function fillBox(context: Context, fill: string | CanvasGradient, box: Box, radius = 0): void {
  context.fillStyle = fill;
  context.beginPath();
  context.roundRect(...box, radius);
  context.fill();
}

export function fillEllipse(context: Context, color: string, [x, y, width, height]: Box): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(x + width / 2, y + height / 2, width / 2, height / 2, 0, 0, 2 * Math.PI);
  context.fill();
}

export function fillText(
  context: Context,
  text: string,
  [x, y]: [number, number],
  font: string,
  color = '#1F2933',
): void {
  context.font = font;
  context.fillStyle = color;
  context.fillText(text, x, y);
}

export function fillBackground(context: Context, topColor: string, bottomColor: string): void {
  const gradient = context.createLinearGradient(0, 0, 200, PICTURE_HEIGHT);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  fillBox(context, gradient, [0, 0, PICTURE_WIDTH, PICTURE_HEIGHT]);
}

/** Draws a slightly rotated sheet on a wooden counter, and moves the origin to its top left corner. */
export function drawSheetOnCounter(context: Context, color: string, box: Box, radius: number): void {
  const [x, y, width, height] = box;
  fillBackground(context, '#8A6544', '#5E4128');
  for (let grainY = 20; grainY < PICTURE_HEIGHT; grainY += 37) {
    fillBox(context, '#00000012', [0, grainY, PICTURE_WIDTH, 2 + (grainY % 5)]);
  }
  context.translate(x, y);
  context.rotate(-0.018);
  context.save();
  context.shadowColor = '#00000080';
  context.shadowBlur = 28;
  context.shadowOffsetY = 10;
  fillBox(context, color, [0, 0, width, height], radius);
  context.restore();
}
