import type {FileContent} from '@companion/server';
import type {ErpAttachment} from '../Adapter';
import {ErpRefusal} from '../errors';
import {fields} from './Client';
import type {Session} from './user';
import type {Optional} from './values';

interface AttachmentRow {
  res_id: number;
  name: string;
  mimetype: string;
  file_size: number;
  checksum: Optional<string>;
}

// Odoo lets a file's bytes be replaced.
export const attachmentIdOf = (row: {id: number; checksum: Optional<string>}) =>
  `${row.id}-${row.checksum}`;

export type AttachmentsOf = (recordId: number) => ErpAttachment[];

/** Gives the function that lists the files of one of these records. */
export async function readAttachments(
  {odoo}: Session,
  model: string,
  recordIds: number[],
): Promise<AttachmentsOf> {
  const rows = await odoo.search<AttachmentRow>(
    'ir.attachment',
    [
      ['res_model', '=', model],
      ['res_id', 'in', recordIds],
      ['type', '=', 'binary'],
    ],
    fields('res_id name mimetype file_size checksum'),
    {order: 'id'},
  );
  return recordId =>
    rows
      .filter(row => row.res_id === recordId)
      .map((row): ErpAttachment => ({
        id: attachmentIdOf(row),
        name: row.name,
        type: row.mimetype,
        bytes: row.file_size,
      }));
}

export async function readAttachment({odoo}: Session, attachmentId: string) {
  const [id, checksum] = attachmentId.split('-');
  const [row] = await odoo.search<{datas: Optional<string>}>(
    'ir.attachment',
    [
      ['id', '=', Number(id)],
      ['checksum', '=', checksum],
    ],
    fields('datas'),
  );
  if (!row) {
    throw new ErpRefusal('The file has been changed or removed in Odoo.');
  }
  return Buffer.from(row.datas || '', 'base64');
}

export const attach = (
  {odoo}: Session,
  model: string,
  recordId: number,
  {name, type, bytes}: FileContent,
) =>
  odoo.create('ir.attachment', {
    res_model: model,
    res_id: recordId,
    name,
    mimetype: type,
    datas: bytes.toString('base64'),
  });
