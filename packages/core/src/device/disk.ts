import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {memoizeAsync} from './async';
import {segmentsOf} from './paths';

export const {fs} = BlobUtil;

// Never stored: iOS moves the app's container on update.
const privateFolder = `${fs.dirs.DocumentDir}/private`;

export const directories = {
  installMark: `${privateFolder}/installed`,
  stores: `${privateFolder}/stores`,
  files: `${privateFolder}/files`,
  partialFiles: `${privateFolder}/incoming`,
  // Android shares only from the cache folder.
  sharedCopies: `${fs.dirs.CacheDir}/shared`,
};

/**
 * Names on disk use `~` where a URL would use `%`. The PDF view decodes a path twice on iOS,
 * and takes one with a colon for a URL on Android.
 */
export function onDisk(place: string, path: string): string {
  const names = segmentsOf(path).map(name =>
    encodeURIComponent(name).replace(/~/g, '%7E').replace(/%/g, '~'),
  );
  return [place, ...names].join('/');
}

export const nameFromDisk = (name: string) =>
  decodeURIComponent(name.replace(/~/g, '%'));

export const uriOf = (location: string) =>
  `file://${location.split('/').map(encodeURIComponent).join('/')}`;

export const locationOf = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/*/, '/'));

export async function makeFolder(location: string) {
  try {
    await fs.mkdir(location);
  } catch (error) {
    // It also refuses a folder that is already there.
    if (!(await fs.exists(location))) {
      throw error;
    }
  }
}

export async function erase(location: string) {
  try {
    await fs.unlink(location);
  } catch (error) {
    if (await fs.exists(location)) {
      throw error;
    }
  }
}

/** For temporary files, which the system clears in the end anyway. */
export const discard = (location: string) => erase(location).catch(() => {});

export const prepareDisk = memoizeAsync(async () => {
  await makeFolder(privateFolder);
  await Promise.all([
    // Android's backups are switched off in its manifest.
    Platform.OS === 'ios' && BlobUtil.ios.excludeFromBackupKey(privateFolder),
    discard(directories.partialFiles),
    discard(directories.sharedCopies),
  ]);
});
