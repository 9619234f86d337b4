import {type Attachment, routes} from '@companion/contract';
import type {Erp, Rules} from '../erp';
import {demand, skip} from '../verdict';
import {firstPages} from './approvals';

const MOST_FILES = 5;

async function itemsWithPdf(erp: Erp) {
  const items = (await firstPages(erp))
    .flat()
    .flatMap(item =>
      item.pdfUrl ? [{...item, url: new URL(item.pdfUrl)}] : [],
    )
    .slice(0, MOST_FILES);
  return items.length > 0 ? items : skip('no item has a PDF');
}

const isPdf = (bytes: Buffer) => bytes.subarray(0, 1024).includes('%PDF-');

async function someAttachments(erp: Erp): Promise<Attachment[]> {
  const lists = await Promise.all([
    erp.ask(routes.listRequests),
    ...(erp.offers('approvals')
      ? [erp.ask(routes.listApprovals, {query: {status: 'pending'}})]
      : []),
  ]);
  const files = lists.flatMap(({items}) =>
    items
      .flatMap((row): Attachment[] => row.attachments ?? [])
      .slice(0, MOST_FILES),
  );
  return files.length > 0 ? files : skip('nothing has an attachment');
}

export const fileRules: Rules = {
  async pdf(erp) {
    const items = await itemsWithPdf(erp);
    for (const {docNumber, url, pdfBytes} of items) {
      const {status, type, bytes} = await erp.fetch(url);
      const name = `the PDF of ${docNumber}`;
      demand(status === 200, `${name} answered ${status}, not 200`);
      demand(isPdf(bytes), `${name} is not a PDF (${type})`);
      demand(bytes.subarray(-1024).includes('%%EOF'), `${name} is cut short`);
      demand(
        bytes.length === (pdfBytes ?? bytes.length),
        `${name} has ${bytes.length} bytes, but pdfBytes says ${pdfBytes}`,
      );
    }
    return `${items.length} downloaded whole from listed origins`;
  },

  async 'pdf-token-required'(erp) {
    for (const {docNumber, url} of await itemsWithPdf(erp)) {
      const {status} = await erp.fetch(url, {token: undefined});
      demand(
        status === 401,
        `without a token the PDF of ${docNumber} answered ${status}, not 401`,
      );
    }
    return 'a PDF answers 401 without a token';
  },

  async attachments(erp) {
    const files = await someAttachments(erp);
    for (const {name, url, bytes: size} of files) {
      const {status, bytes} = await erp.fetch(new URL(url));
      demand(status === 200, `${name} answered ${status}, not 200`);
      demand(
        bytes.length === (size ?? bytes.length),
        `${name} has ${bytes.length} bytes, but its entry says ${size}`,
      );
      const anonymous = await erp.fetch(new URL(url), {token: undefined});
      demand(
        anonymous.status === 401,
        `without a token ${name} answered ${anonymous.status}, not 401`,
      );
    }
    return `${files.length} downloaded whole from listed origins, and only with a token`;
  },
};
