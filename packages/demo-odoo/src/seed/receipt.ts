import {buffer} from 'node:stream/consumers';
import type {Attachment} from './documents';

/** A till receipt as a small PDF. */
export async function drawReceipt(
  shop: string,
  amount: number,
): Promise<Attachment> {
  // Loaded here, since a run that finds the seed cached has no use for it.
  const {default: PDFDocument} = await import('pdfkit');
  const page = new PDFDocument({size: [220, 260], margin: 24});
  page
    .font('Courier-Bold')
    .fontSize(13)
    .text(shop, {align: 'center'})
    .moveDown(2);
  page
    .font('Courier')
    .fontSize(11)
    .text(`TOTAL  USD ${amount.toFixed(2)}`)
    .text('Paid by card');
  page.end();
  return {name: 'receipt.pdf', content: await buffer(page)};
}
