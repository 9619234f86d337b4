import {themedStyles} from '@companion/ui';
import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {PdfView} from '../../device/PdfView';
import type {PdfViewHandle} from '../../device/types';
import {useAppDispatch} from '../../session/hooks';
import {markAsViewed} from '../fileCache';
import {selectCachedFile} from '../fileCacheSlice';
import {t} from '../i18n';
import {isRemote, type FileSource} from '../sources';
import {FileProblem} from './FileProblem';
import {PasswordPrompt} from './PasswordPrompt';
import {PdfToolbar} from './PdfToolbar';

const REMEMBER_AFTER_MS = 500;

interface PdfPagesProps {
  file: FileSource;
  path: string;
  onFetchAgain?(): void;
}

export function PdfPages({file, path, onFetchAgain}: PdfPagesProps) {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const pdf = useRef<PdfViewHandle>(null);
  const [initialPage] = useState(() =>
    dispatch(
      (_, getState) =>
        (isRemote(file) && selectCachedFile(getState(), file)?.page) || 1,
    ),
  );
  const [page, setPage] = useState(initialPage);
  const [pageCount, setPageCount] = useState<number>();
  const [zoom, setZoom] = useState(1);
  const [password, setPassword] = useState<string>();
  const [problem, setProblem] = useState<'password' | 'damaged'>();

  const remember = useDebouncedCallback(
    (at: number) => isRemote(file) && dispatch(markAsViewed(file.key, at)),
    REMEMBER_AFTER_MS,
    {flushOnExit: true},
  );
  useEffect(() => {
    remember(page);
  }, [remember, page]);

  if (problem === 'damaged') {
    return (
      <FileProblem
        title={t('pdf.damaged')}
        message={t('pdf.damagedHint')}
        onRetry={onFetchAgain}
      />
    );
  }
  if (problem === 'password') {
    const unlock = (typed: string) => {
      setPassword(typed);
      setProblem(undefined);
    };
    return (
      <PasswordPrompt wasWrong={password !== undefined} onSubmit={unlock} />
    );
  }
  return (
    <>
      <PdfToolbar
        page={page}
        pageCount={pageCount}
        zoom={zoom}
        onPage={to => pdf.current?.goToPage(to)}
        onZoom={setZoom}
      />
      <View style={styles.pages}>
        <PdfView
          ref={pdf}
          path={path}
          label={t('pdf.label', {name: file.name})}
          initialPage={initialPage}
          zoom={zoom}
          password={password}
          onLoad={setPageCount}
          onPageChange={setPage}
          onZoomChange={setZoom}
          onError={setProblem}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles(({line}) => ({
  pages: {flex: 1, backgroundColor: line},
}));
