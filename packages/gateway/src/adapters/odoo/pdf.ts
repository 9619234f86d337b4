import {ErpRefusal} from '../errors';
import {attachmentIdOf, readAttachment} from './attachments';
import {fields} from './Client';
import {parseDocumentId} from './documents/document';
import {builtInId} from './references';
import {type DocumentKind, MODELS, type Session} from './user';

const REPORTS: Partial<Record<DocumentKind, string>> = {
  order: 'purchase.report_purchaseorder',
  expense: 'hr_expense.report_expense',
};

export const hasPdf = ({odoo}: Session, kind: DocumentKind) =>
  'apiKey' in odoo.secret ? kind === 'order' : kind in REPORTS;

/** An API key opens no report, but an email to the supplier that is drafted and never sent has it. */
async function renderThroughDraftEmail(session: Session, recordId: number) {
  const {odoo} = session;
  const draft = await odoo.create<{
    attachment_ids: Array<{id: number; res_model: string; checksum: string}>;
  }>(
    'mail.compose.message',
    {
      model: MODELS.order,
      res_ids: JSON.stringify([recordId]),
      composition_mode: 'comment',
      template_id: await builtInId(
        odoo,
        'purchase.email_template_edi_purchase_done',
      ),
    },
    {attachment_ids: {fields: fields('res_model checksum')}},
  );
  const report = draft.attachment_ids.find(
    file => file.res_model === 'mail.compose.message',
  );
  if (!report) {
    throw new ErpRefusal(
      'Odoo’s email template for purchase orders has no report.',
    );
  }
  const pdf = await readAttachment(session, attachmentIdOf(report));
  await odoo.write('ir.attachment', 'unlink', {ids: [report.id]});
  return pdf;
}

export function renderPdf(session: Session, id: string) {
  const {kind, recordId} = parseDocumentId(id);
  const report = REPORTS[kind];
  if (!report || !hasPdf(session, kind)) {
    throw new ErpRefusal('Odoo has no PDF of this.');
  }
  return 'apiKey' in session.odoo.secret
    ? renderThroughDraftEmail(session, recordId)
    : session.odoo.renderReport(report, recordId);
}
