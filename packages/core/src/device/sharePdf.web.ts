import {readBlob} from './files.web';
import {pdfFileName} from './paths';
import {element} from './systemUi.web';
import type {SharePdf} from './types';

export const sharePdf: SharePdf = async (path, name) => {
  const pdf = new Blob([await readBlob(path)], {type: 'application/pdf'});
  const href = URL.createObjectURL(pdf);
  element('a', {href, download: pdfFileName(name)}).click();
  URL.revokeObjectURL(href);
};
