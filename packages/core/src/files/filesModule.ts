import type {AppModule} from '../app/AppModule';
import {freeFileSpace, loadFileIndex} from './fileCache';
import {fileCacheSlice} from './fileCacheSlice';
import {FileViewerScreen} from './viewer/FileViewerScreen';

/** The file cache and the viewer, which every other module shares. */
export const filesModule: AppModule = {
  name: 'files',
  screens: {FileViewer: FileViewerScreen},
  slices: [fileCacheSlice],
  start: loadFileIndex,
  freeDiskSpace: () => freeFileSpace(),
};
