import {PassThrough} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import type {Path} from 'fontkit';
import {encodePNGToStream, make, type Context} from 'pureimage';
import {formatAmount} from '@companion/contract';
import type {Receipt} from '../erp/files';
import {runsOf, type Weight} from './fonts';
import {memoize} from './memoize';

const WIDTH = 600;
const HEIGHT = 760;
const LEFT = 110;
const RIGHT = WIDTH - LEFT;

/** The library's `closePath` goes back to the first contour's start, which blots a letter with a hole. */
function fillOutline(pen: Context, {commands}: Path) {
  let start: number[] = [];
  pen.beginPath();
  for (const {command, args} of commands) {
    start = command === 'moveTo' ? args : start;
    if (command === 'closePath') {
      pen.lineTo(...(start as [number, number]));
    } else {
      Reflect.apply(pen[command], pen, args);
    }
  }
  pen.fill();
}

/** A till receipt on a desk, as a PNG. */
async function draw({description, amount, currency}: Receipt) {
  const image = make(WIDTH, HEIGHT);
  const pen = image.getContext('2d');
  const fill = (colour: string, ...box: [number, number, number, number]) => {
    pen.fillStyle = colour;
    pen.fillRect(...box);
  };
  const write = (text: string, y: number, size: number, weight: Weight) => {
    let x = LEFT;
    pen.fillStyle = '#2B2B33';
    for (const {font, text: run} of runsOf(text, weight)) {
      const scale = size / font.unitsPerEm;
      for (const {path, advanceWidth} of font.layout(run).glyphs) {
        if (path.commands.length > 0) {
          fillOutline(pen, path.scale(scale, -scale).translate(x, y));
        }
        x += advanceWidth * scale;
      }
    }
  };

  fill('#8A7B6A', 0, 0, WIDTH, HEIGHT);
  fill('#FBFAF6', LEFT - 40, 40, RIGHT - LEFT + 80, HEIGHT - 80);
  write('RECEIPT', 140, 44, 600);
  write('Customer copy', 180, 22, 400);
  fill('#B9B7B0', LEFT, 220, RIGHT - LEFT, 2);
  write(description, 290, 28, 400);
  fill('#B9B7B0', LEFT, 380, RIGHT - LEFT, 2);
  write('TOTAL', 440, 22, 600);
  write(formatAmount(amount, currency), 500, 48, 600);
  write('Paid by card. Thank you.', 640, 22, 400);

  const png = new PassThrough();
  const [bytes] = await Promise.all([
    buffer(png),
    encodePNGToStream(image, png),
  ]);
  return bytes;
}

export const drawReceipt = memoize(draw);
