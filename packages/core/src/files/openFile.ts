import {appNavigation} from '../navigation/routes';
import type {FileSource} from './sources';

export const openFile = (file: FileSource) =>
  appNavigation.navigate('FileViewer', {file});
