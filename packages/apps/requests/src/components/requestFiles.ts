import type {FiledRequest} from '@companion/contract';
import {attachmentFile, type FileSource} from '@companion/core';
import {createContext, useContext} from 'react';

/** Finds the file that a payload names. Undefined if the ERP does not serve it. */
type FileLookup = (uri: string) => FileSource | undefined;

export const RequestFilesContext = createContext<FileLookup>(() => undefined);

export const useRequestFiles = () => useContext(RequestFilesContext);

export function attachmentAt(
  attachments: FiledRequest['attachments'],
  uri: string,
) {
  const attachment = attachments?.find(one => one.uri === uri);
  return attachment && attachmentFile(attachment);
}
