import {buffer} from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import {runsOf, type Weight} from './fonts';

export const INK = {
  text: '#26263A',
  soft: '#5A5A7C',
  brand: '#6C67FA',
  strong: '#5550E6',
  tint: '#F0EFFE',
  line: '#E2E2EC',
};

export const LEFT = 48;
export const RIGHT = 547;
export const TOP = 60;
export const BOTTOM = 770;

/** A line may end after a hyphen, and every 20 characters in a longer word. */
const WORDS = / ?(?:[^ -]{1,20}-?|-)/gu;

export interface TextStyle {
  size?: number;
  weight?: Weight;
  color?: string;
  /** Ends the text at `x` instead of starting it there. */
  alignEnd?: boolean;
}

/** A4 pages to write on, in any of the fonts' scripts. `y` is always a baseline. */
export class Sheet {
  readonly pdf: PDFKit.PDFDocument;

  constructor(title: string, created: Date) {
    this.pdf = new PDFDocument({
      size: 'A4',
      margin: 0,
      bufferPages: true,
      info: {Title: title, CreationDate: created},
    });
  }

  private measure(text: string, {size = 10.5, weight = 400}: TextStyle) {
    const runs = runsOf(text, weight).map(run => {
      // pdfkit takes a parsed font, though its types do not say so.
      const select = () =>
        this.pdf.font(run.font as unknown as Buffer).fontSize(size);
      const width = select().widthOfString(run.text, {features: run.features});
      return {...run, select, width};
    });
    return {runs, width: runs.reduce((sum, run) => sum + run.width, 0)};
  }

  write(text: string, x: number, y: number, style: TextStyle = {}) {
    const {runs, width} = this.measure(text, style);
    let cursor = style.alignEnd ? x - width : x;
    for (const run of runs) {
      run
        .select()
        .fillColor(style.color ?? INK.text)
        .text(run.text, cursor, y, {
          lineBreak: false,
          baseline: 'alphabetic',
          features: run.features,
        });
      cursor += run.width;
    }
  }

  wrap(text: string, width: number, style: TextStyle = {}) {
    const lines: string[] = [];
    for (const word of text.replace(/\s+/g, ' ').match(WORDS) ?? []) {
      const longer = `${lines.at(-1)}${word}`;
      if (lines.length > 0 && this.measure(longer, style).width <= width) {
        lines[lines.length - 1] = longer;
      } else {
        lines.push(word.trim());
      }
    }
    return lines;
  }

  /** Writes wrapped text and gives the baseline that would come next. */
  paragraph(
    text: string,
    x: number,
    y: number,
    width: number,
    style: TextStyle = {},
  ) {
    const leading = (style.size ?? 10.5) * 1.4;
    const lines = this.wrap(text, width, style);
    lines.forEach((line, index) =>
      this.write(line, x, y + index * leading, style),
    );
    return y + lines.length * leading;
  }

  rule(y: number) {
    this.pdf.moveTo(LEFT, y).lineTo(RIGHT, y).lineWidth(0.7).stroke(INK.line);
  }

  panel(x: number, y: number, width: number, height: number) {
    this.pdf.roundedRect(x, y, width, height, 6).fill(INK.tint);
  }

  finish() {
    this.pdf.end();
    return buffer(this.pdf);
  }
}
