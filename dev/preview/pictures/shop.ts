import { fillBackground, fillBox, fillEllipse, fillText, PICTURE_WIDTH, type Context } from './shapes';

const GOODS_COLORS = ['#E4572E', '#F3C13A', '#3E92CC', '#F4F1E8', '#5B9B4C', '#D9822B', '#B5446E'];

function drawShelves(context: Context): void {
  for (let rowIndex = 0; rowIndex < 3; rowIndex += 1) {
    const shelfY = 470 + rowIndex * 80;
    for (let columnIndex = 0; columnIndex < 12; columnIndex += 1) {
      const height = 38 + ((columnIndex * 7 + rowIndex * 5) % 4) * 7;
      const color = GOODS_COLORS[(Math.floor(columnIndex / 2) + rowIndex * 3) % GOODS_COLORS.length]!;
      fillBox(context, color, [214 + columnIndex * 43, shelfY - height, 34, height], 4);
    }
    fillBox(context, '#A67C52', [200, shelfY, 540, 10]);
  }
}

function drawProduceCrate(context: Context, x: number, color: string): void {
  for (let index = 0; index < 5; index += 1) {
    fillEllipse(context, color, [x + 4 + index * 28, 716 - (index % 2) * 12, 40, 40]);
  }
  fillBox(context, '#B98B57', [x, 738, 160, 80], 4);
  fillBox(context, '#8F683D', [x, 774, 160, 6]);
}

export function drawShop(context: Context): void {
  fillBackground(context, '#8FC6EA', '#F3EEDC');
  fillEllipse(context, '#5C8A4A', [-120, 330, 380, 470]);
  fillEllipse(context, '#4C7A3F', [990, 400, 330, 400]);
  fillBox(context, '#B07A4F', [0, 760, PICTURE_WIDTH, 140]);
  fillBox(context, '#EFE2C2', [150, 150, 900, 630]);
  fillBox(context, '#6B7177', [120, 120, 960, 36], 6);
  fillBox(context, '#1D6B57', [190, 178, 820, 120], 10);
  context.textAlign = 'center';
  fillText(context, 'BARAKA GENERAL STORE', [600, 258], 'bold 54px sans-serif', '#FFF6DA');
  fillBox(context, '#33271E', [200, 360, 540, 290]);
  drawShelves(context);
  fillBox(context, '#2A6F97', [800, 380, 190, 400], 4);
  fillEllipse(context, '#F3C13A', [820, 580, 18, 18]);
  for (let index = 0; index < 15; index += 1) {
    fillBox(context, index % 2 ? '#FAF5E9' : '#C8402F', [150 + index * 60, 316, 60, 74], 10);
  }
  ['#D63B2A', '#F0A21F', '#6AA84F'].forEach((color, index) =>
    drawProduceCrate(context, 200 + index * 185, color),
  );
}
