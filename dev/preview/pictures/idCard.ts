import { drawPerson } from './portrait';
import { drawSheetOnCounter, fillBox, fillText, type Context } from './shapes';

const CARD_WIDTH = 1000;
const CARD_HEIGHT = 630;
const HEADER_COLOR = '#1F5F4B';

function drawCard(context: Context, title: string): void {
  drawSheetOnCounter(context, '#E9F0E4', [95, 145, CARD_WIDTH, CARD_HEIGHT], 36);
  context.clip();
  context.strokeStyle = '#1F5F4B14';
  context.lineWidth = 2;
  for (let radius = 40; radius < 900; radius += 18) {
    context.beginPath();
    context.arc(820, 520, radius, 0, 2 * Math.PI);
    context.stroke();
  }
  fillBox(context, HEADER_COLOR, [0, 0, CARD_WIDTH, 104]);
  fillText(context, title, [44, 66], 'bold 38px sans-serif', '#FFFFFF');
  fillText(context, 'SPECIMEN', [810, 64], 'bold 26px sans-serif', '#F2D27A');
}

function drawFields(context: Context, x: number, fields: [label: string, value: string][]): void {
  fields.forEach(([label, value], index) => {
    fillText(context, label, [x, 172 + index * 102], '22px sans-serif', HEADER_COLOR);
    fillText(context, value, [x, 214 + index * 102], 'bold 36px sans-serif');
  });
}

export function drawIdFront(context: Context): void {
  drawCard(context, 'NATIONAL IDENTITY CARD');
  drawFields(context, 400, [
    ['FULL NAME', 'AMANI SAMPLE'],
    ['ID NUMBER', '00 123 456'],
    ['DATE OF BIRTH', '14.03.1988'],
    ['DATE OF ISSUE', '02.09.2021'],
  ]);
  fillBox(context, '#CFD8DC', [44, 150, 300, 400], 12);
  context.clip();
  context.translate(44, 150);
  context.scale(0.5, 0.5);
  drawPerson(context);
}

export function drawIdBack(context: Context): void {
  drawCard(context, 'HOLDER DETAILS');
  drawFields(context, 44, [
    ['DISTRICT', 'NAIROBI CENTRAL'],
    ['SERIAL NUMBER', '700 000 123'],
  ]);
  for (let barX = 560; barX < 950; barX += 11) {
    fillBox(context, '#1F2933', [barX, 160, 2 + ((barX * barX) % 7), 160]);
  }
  fillBox(context, '#FAFBF7', [0, 400, CARD_WIDTH, 230]);
  [
    'IDUTO00123456<7<<<<<<<<<<<<<<<',
    '8803146F3109027UTO<<<<<<<<<<<4',
    'SAMPLE<<AMANI<<<<<<<<<<<<<<<<<',
  ].forEach((line, index) => fillText(context, line, [50, 470 + index * 60], '50px monospace'));
}
