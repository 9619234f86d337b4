import {directories, onDisk, uriOf} from './disk';
import type {UseFileUri} from './types';

export const useFileUri: UseFileUri = path =>
  path && uriOf(onDisk(directories.files, path));
