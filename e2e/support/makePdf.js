const {buffer} = require('node:stream/consumers');
const PdfDocument = require('pdfkit');

/** Pages of text, in base64. The options are PDFKit's. */
exports.makePdf = async (pages, options) => {
  const pdf = new PdfDocument({autoFirstPage: false, ...options});
  for (let page = 1; page <= pages; page++) {
    pdf
      .addPage()
      .text(
        `Clause ${page}. ${'Goods remain ours until they are paid for. '.repeat(70)}`,
      );
  }
  pdf.end();
  return (await buffer(pdf)).toString('base64');
};
