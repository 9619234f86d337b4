import type {ApprovalItem} from '@companion/contract';
import {
  describeFailure,
  StaleDataNotice,
  PdfView,
  useAppDispatch,
  useAppSelector,
  type Failure,
  type PdfViewHandle,
} from '@companion/core';
import {
  Button,
  Page,
  EmptyState,
  ProgressBar,
  space,
  Spinner,
  themedStyles,
} from '@companion/ui';
import {useEffect, useRef, useState, type PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import {useDebouncedCallback} from 'use-debounce';
import {usePdfFile} from '../hooks/usePdfFile';
import {t} from '../i18n';
import {rememberPage} from '../pdfs/pdfCache';
import {selectCachedPdf} from '../pdfs/pdfIndexSlice';
import {PasswordPrompt} from './PasswordPrompt';
import {PdfToolbar} from './PdfToolbar';

const REMEMBER_AFTER_MS = 500;

interface ProblemProps {
  title: string;
  message: string;
  onRetry?(): void;
}

function PdfProblem({title, message, onRetry}: ProblemProps) {
  return (
    <Page centered>
      <EmptyState icon="pdf" tone="waiting" title={title} message={message}>
        {onRetry && <Button label={t('retry')} onPress={onRetry} />}
      </EmptyState>
    </Page>
  );
}

function describeDownload(failure: Failure) {
  return failure.kind === 'malformed' || failure.kind === 'offline'
    ? t(`pdf.failure.${failure.kind}`)
    : describeFailure(failure);
}

function PdfPages({
  item,
  path,
  onFetchAgain,
}: {
  item: ApprovalItem;
  path: string;
  onFetchAgain(): void;
}) {
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const pdf = useRef<PdfViewHandle>(null);
  const [initialPage] = useState(() =>
    dispatch((_, getState) => selectCachedPdf(getState(), item)?.page ?? 1),
  );
  const [page, setPage] = useState(initialPage);
  const [pageCount, setPageCount] = useState<number>();
  const [zoom, setZoom] = useState(1);
  const [password, setPassword] = useState<string>();
  const [problem, setProblem] = useState<'password' | 'damaged'>();

  const remember = useDebouncedCallback(
    (at: number) => dispatch(rememberPage(item, at)),
    REMEMBER_AFTER_MS,
    {flushOnExit: true},
  );
  useEffect(() => {
    remember(page);
  }, [remember, page]);

  if (problem === 'damaged') {
    return (
      <PdfProblem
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
          label={t('pdf.label', {number: item.docNumber})}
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

/** One version's PDF, from download to pages. Its children are notices that go above it. */
export function PdfReader({
  item,
  children,
}: PropsWithChildren<{item: ApprovalItem}>) {
  const styles = useStyles();
  const {path, progress, failure, fetchAgain} = usePdfFile(item);
  const fetchedAt = useAppSelector(
    state => selectCachedPdf(state, item)?.fetchedAt,
  );
  const isFinal = failure?.kind === 'tooLarge' || failure?.kind === 'untrusted';

  return (
    <>
      <ScrollView
        style={styles.notices}
        contentContainerStyle={styles.noticeList}>
        {fetchedAt !== undefined && <StaleDataNotice fetchedAt={fetchedAt} />}
        {children}
      </ScrollView>
      {path ? (
        <PdfPages item={item} path={path} onFetchAgain={fetchAgain} />
      ) : failure ? (
        <PdfProblem
          title={t('pdf.failed')}
          message={describeDownload(failure)}
          onRetry={isFinal ? undefined : fetchAgain}
        />
      ) : (
        <Page centered>
          {progress ? (
            <EmptyState
              icon="pdf"
              title={t('pdf.progress', {percent: Math.round(progress * 100)})}>
              <ProgressBar label={t('pdf.downloading')} fraction={progress} />
            </EmptyState>
          ) : (
            <Spinner label={t('pdf.downloading')} />
          )}
        </Page>
      )}
    </>
  );
}

const useStyles = themedStyles(({line}) => ({
  notices: {flexGrow: 0, flexShrink: 0, maxHeight: '35%'},
  noticeList: {
    gap: space.xs,
    paddingHorizontal: space.m,
    paddingTop: space.xs,
  },
  pages: {flex: 1, backgroundColor: line},
}));
