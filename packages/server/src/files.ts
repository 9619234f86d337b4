import {unescape} from 'node:querystring';
import contentDisposition from 'content-disposition';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {routes} from '@companion/contract';
import {Refusal} from './refusal';

export interface FileContent {
  name: string;
  type: string;
  bytes: Buffer;
}

export async function readUpload(
  request: FastifyRequest,
): Promise<FileContent> {
  const {filePart} = routes.uploadFile;
  const part = await request.file();
  if (part?.fieldname !== filePart) {
    throw new Refusal(400, 'noFile', `There is no part named "${filePart}".`);
  }
  return {
    // React Native percent-encodes the name.
    name: unescape(part.filename),
    type: part.mimetype,
    bytes: await part.toBuffer(),
  };
}

/** Always as a download, so that no browser runs what a user uploaded. */
export const sendFile = (
  reply: FastifyReply,
  {name, type, bytes}: FileContent,
) =>
  reply
    .type(type)
    .header('Content-Disposition', contentDisposition(name))
    .header('X-Content-Type-Options', 'nosniff')
    .send(bytes);
