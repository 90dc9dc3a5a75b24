import { drawSheetOnCounter, fillBox, fillText, type Context } from './shapes';

const MONTHLY_SALES = [
  ['July', '184,200.00'],
  ['August', '191,750.00'],
  ['September', '176,900.00'],
  ['October', '203,400.00'],
  ['November', '215,050.00'],
  ['December', '248,300.00'],
] as const;

export function drawDocument(context: Context): void {
  drawSheetOnCounter(context, '#FBFAF5', [290, 45, 610, 820], 4);
  fillText(context, 'Statement of sales', [50, 90], 'bold 38px serif');
  fillText(context, 'Baraka General Store · Specimen', [50, 130], '22px serif', '#52606D');
  fillBox(context, '#1F2933', [50, 160, 510, 3]);
  MONTHLY_SALES.forEach(([month, amount], index) => {
    const rowY = 220 + index * 60;
    fillText(context, month, [50, rowY], '26px serif');
    fillText(context, amount, [410, rowY], '25px monospace');
    fillBox(context, '#D5D2C8', [50, rowY + 20, 510, 1]);
  });
  context.strokeStyle = '#2748A8';
  context.lineWidth = 3;
  context.stroke(new Path2D('M60 730c30-80 50-60 30 0s40-60 55-20 30-30 45-5 40 0 70-15'));
  context.strokeRect(370, 670, 190, 70);
  fillText(context, 'CERTIFIED', [388, 715], 'bold 26px sans-serif', '#2748A8');
}
