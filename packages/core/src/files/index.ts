export {AttachmentList, AttachmentRow} from './AttachmentList';
export {createPrefetcher} from './createPrefetcher';
export {selectFileIndex, selectIsPrefetching} from './fileCacheSlice';
export {
  attachmentFile,
  formatOf,
  pdfFile,
  type FileSource,
  type RemoteFile,
} from './sources';
export {Thumbnail} from './Thumbnail';
export {FileContent} from './viewer/FileContent';
export {ShareButton} from './viewer/ShareButton';
