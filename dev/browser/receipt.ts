import type { DrawReceipt } from '../sample/photos';
import { drawJpeg } from './photos';

const [WIDTH, HEIGHT] = [750, 1000];
const HALF_PAPER = 260;
const HALF_TEXT = 220;

/** A till receipt lying on a table. */
export const drawReceipt: DrawReceipt = ({ id, card, visit }) =>
  drawJpeg(WIDTH, HEIGHT, pen => {
    pen.fillStyle = '#a88f73';
    pen.fillRect(0, 0, WIDTH, HEIGHT);
    pen.translate(WIDTH / 2, 90);
    pen.rotate(-0.025);
    pen.shadowColor = '#0006';
    pen.shadowBlur = 24;
    pen.fillStyle = '#fbfaf5';
    pen.fillRect(-HALF_PAPER, 0, 2 * HALF_PAPER, 820);
    pen.shadowColor = 'transparent';

    const print = (
      text: string,
      align: 'left' | 'center' | 'right',
      y: number,
    ) => {
      pen.textAlign = align;
      pen.fillText(
        text,
        { left: -HALF_TEXT, center: 0, right: HALF_TEXT }[align],
        y,
      );
    };
    pen.fillStyle = '#2b2b2b';
    pen.font = 'bold 38px monospace';
    print(card.storeName.toUpperCase(), 'center', 100);
    pen.font = '26px monospace';
    print('Prepaid card', 'center', 150);
    [200, 490].forEach(y => pen.fillRect(-HALF_TEXT, y, 2 * HALF_TEXT, 2));
    Object.entries({
      Date: visit.day,
      Service: card.serviceName,
      With: visit.specialist ?? '',
      Charged:
        card.kind === 'value' ? (visit.usedUnits / 100).toFixed(2) : '1 visit',
    }).forEach(([label, value], line) => {
      print(label, 'left', 265 + 60 * line);
      print(value, 'right', 265 + 60 * line);
    });
    print('Thank you. See you soon!', 'center', 570);
    [...id].forEach((character, bar) =>
      pen.fillRect(bar * 11 - 198, 630, 2 + (character.charCodeAt(0) % 7), 110),
    );
  });
