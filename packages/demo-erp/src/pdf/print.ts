import moment from 'moment';
import {formatAmount} from '@companion/contract';
import {COMPANY_NAME} from '../erp/accounts';
import type {RoutedDocument} from '../erp/world';
import {memoize} from './memoize';
import {BOTTOM, INK, LEFT, RIGHT, Sheet, type TextStyle, TOP} from './sheet';
import {termsOf} from './terms';

const WIDTH = RIGHT - LEFT;
const LABEL: TextStyle = {size: 8, weight: 600, color: INK.soft};
const SOFT: TextStyle = {size: 9, color: INK.soft};

/** All that shows on the pages, and nothing else. */
const printedOf = (document: RoutedDocument) => ({
  docType: document.docType,
  docNumber: document.docNumber,
  revision: document.revision,
  subject: document.subject,
  requesterName: document.requesterName,
  day: moment(document.routedAt).startOf('day').toDate(),
  fields: document.fields,
  lines: document.lines,
  amount: document.amount,
  currency: document.currency,
  steps: document.steps.map(({order, approverName}) => ({order, approverName})),
});

type Printed = ReturnType<typeof printedOf>;

function letterhead(sheet: Sheet, {docType, docNumber, subject}: Printed) {
  sheet.pdf.roundedRect(LEFT, 48, 40, 40, 10).fill(INK.brand);
  sheet.write('H', LEFT + 11.5, 76.5, {size: 23, weight: 600, color: 'white'});
  sheet.write(COMPANY_NAME, LEFT + 52, 65, {size: 14, weight: 600});
  sheet.write('Pier 7, Waalhaven, Rotterdam', LEFT + 52, 81, SOFT);
  const heading = {weight: 600, alignEnd: true} as const;
  sheet.write(docType, RIGHT, 66, {...heading, size: 20, color: INK.strong});
  sheet.write(docNumber, RIGHT, 83, {...heading, size: 12});
  sheet.rule(108);
  return (
    sheet.paragraph(subject ?? '', LEFT, 142, WIDTH, {size: 16, weight: 600}) +
    8
  );
}

function headerFields(sheet: Sheet, document: Printed, top: number) {
  const fields = [
    {label: 'Requested by', value: document.requesterName},
    {label: 'Date', value: moment(document.day).format('D MMMM YYYY')},
    ...document.fields,
  ];
  let y = top;
  for (let start = 0; start < fields.length; start += 3) {
    const ends = fields
      .slice(start, start + 3)
      .map(({label, value}, column) => {
        const x = LEFT + (column * WIDTH) / 3;
        sheet.write(label.toUpperCase(), x, y, LABEL);
        return sheet.paragraph(value, x, y + 16, WIDTH / 3 - 14);
      });
    y = Math.max(...ends) + 12;
  }
  return y;
}

function tableHead(sheet: Sheet, y: number) {
  sheet.panel(LEFT, y, WIDTH, 26);
  sheet.write('NO.', LEFT + 10, y + 16, LABEL);
  sheet.write('DESCRIPTION', LEFT + 44, y + 16, LABEL);
  sheet.write('AMOUNT', RIGHT - 10, y + 16, {...LABEL, alignEnd: true});
  return y + 26;
}

function lineTable(
  sheet: Sheet,
  {lines, amount, currency}: Printed,
  top: number,
) {
  let y = tableHead(sheet, top);
  const makeRoom = (height: number) => {
    if (y + height > BOTTOM) {
      sheet.pdf.addPage();
      y = tableHead(sheet, TOP);
    }
  };
  lines.forEach((line, index) => {
    makeRoom(32 + 15 * sheet.wrap(line.description, 330).length);
    sheet.write(String(index + 1), LEFT + 10, y + 20, {color: INK.soft});
    if (line.amount) {
      sheet.write(formatAmount(line.amount, currency), RIGHT - 10, y + 20, {
        alignEnd: true,
      });
    }
    y = sheet.paragraph(line.description, LEFT + 44, y + 20, 330);
    y = sheet.paragraph(line.detail ?? '', LEFT + 44, y, 330, SOFT) - 2;
    sheet.rule(y);
  });
  if (amount) {
    makeRoom(64);
    sheet.panel(RIGHT - 250, y + 18, 250, 44);
    sheet.write('Total', RIGHT - 236, y + 44, {weight: 600});
    sheet.write(formatAmount(amount, currency), RIGHT - 10, y + 46, {
      size: 16,
      weight: 600,
      color: INK.strong,
      alignEnd: true,
    });
  }
}

/** It names the approvers but not their decisions, which do not make a new version. */
function termsPage(sheet: Sheet, {docType, steps}: Printed) {
  const {title, clauses} = termsOf(docType);
  sheet.pdf.addPage();
  sheet.write(title, LEFT, TOP + 14, {size: 16, weight: 600});
  let y = TOP + 48;
  clauses.forEach(([heading, text], index) => {
    sheet.write(`${index + 1}. ${heading}`, LEFT, y, {weight: 600});
    y = sheet.paragraph(text, LEFT, y + 16, WIDTH, {color: INK.soft}) + 12;
  });
  sheet.rule(y);
  steps.forEach(({order, approverName}, index) => {
    const x = LEFT + (index * (WIDTH + 12)) / steps.length;
    sheet.panel(x, y + 24, (WIDTH + 12) / steps.length - 12, 58);
    sheet.write(`APPROVER ${order}`, x + 12, y + 46, LABEL);
    sheet.write(approverName, x + 12, y + 64);
  });
}

function footers(sheet: Sheet, {docNumber, revision}: Printed) {
  const {count} = sheet.pdf.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    sheet.pdf.switchToPage(page);
    sheet.rule(792);
    sheet.write(
      `${COMPANY_NAME} · ${docNumber} · Revision ${revision}`,
      LEFT,
      810,
      SOFT,
    );
    sheet.write(`${page + 1} / ${count}`, RIGHT, 810, {
      ...SOFT,
      alignEnd: true,
    });
  }
}

const draw = memoize((document: Printed) => {
  const {docType, docNumber, day} = document;
  const sheet = new Sheet(`${docType} ${docNumber}`, day);
  const y = headerFields(sheet, document, letterhead(sheet, document));
  lineTable(sheet, document, y);
  termsPage(sheet, document);
  footers(sheet, document);
  return sheet.finish();
});

export const print = (document: RoutedDocument) => draw(printedOf(document));
