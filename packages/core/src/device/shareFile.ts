import Share from 'react-native-share';
import {
  erase,
  fs,
  makeFolder,
  onDisk,
  directories,
  prepareDisk,
  uriOf,
} from './disk';
import {sharedFileName} from './paths';
import type {ShareFile} from './types';

export const shareFile: ShareFile = async ({path, name, type}) => {
  // Android's receiver reads the copy after the sheet has closed. So it stays until the next
  // share, the next start, or the removal of its original.
  const folder = onDisk(directories.sharedCopies, path);
  const copy = `${folder}/${sharedFileName(name, type)}`;
  await prepareDisk();
  await erase(directories.sharedCopies);
  await makeFolder(folder);
  await fs.cp(onDisk(directories.files, path), copy);
  await Share.open({
    url: uriOf(copy),
    type,
    failOnCancel: false,
  });
};
