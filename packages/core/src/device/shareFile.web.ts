import {readBlob} from './files.web';
import {sharedFileName} from './paths';
import {element} from './systemUi.web';
import type {ShareFile} from './types';

export const shareFile: ShareFile = async ({path, name, type}) => {
  const blob = new Blob([await readBlob(path)], {type});
  const href = URL.createObjectURL(blob);
  element('a', {href, download: sharedFileName(name, type)}).click();
  URL.revokeObjectURL(href);
};
