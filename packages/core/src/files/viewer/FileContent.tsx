import {EmptyState, Page, ProgressBar, space, Spinner} from '@companion/ui';
import {useEffect, useEffectEvent, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {StaleDataNotice} from '../../components/StaleDataNotice';
import {describeFailure} from '../../network/describeFailure';
import type {Failure} from '../../network/failure';
import {useAppSelector} from '../../session/hooks';
import {selectCachedFile} from '../fileCacheSlice';
import {t} from '../i18n';
import {formatOf, idOfFile, isRemote, type FileSource} from '../sources';
import {useFile} from '../useFile';
import {FileProblem} from './FileProblem';
import {PdfPages} from './PdfPages';
import {ZoomableImage} from './ZoomableImage';

interface FileContentProps {
  file: FileSource;
  /** The usual reason is a newer version of the document. */
  onRefused?(): void;
}

type Format = NonNullable<ReturnType<typeof formatOf>>;

function describeDownload(failure: Failure, format: Format) {
  if (failure.kind === 'malformed') {
    return t(`${format}.incomplete`);
  }
  return failure.kind === 'offline' ? t('offline') : describeFailure(failure);
}

function OpenFile({
  file,
  format,
  onRefused,
}: FileContentProps & {format: Format}) {
  const {path, progress, failure, fetchAgain} = useFile(file, 'open');
  const reportRefusal = useEffectEvent(() => onRefused?.());
  useEffect(() => {
    if (failure?.kind === 'refused') {
      reportRefusal();
    }
  }, [failure]);

  if (path) {
    return format === 'pdf' ? (
      <PdfPages file={file} path={path} onFetchAgain={fetchAgain} />
    ) : (
      <ZoomableImage name={file.name} path={path} onFetchAgain={fetchAgain} />
    );
  }
  if (failure) {
    const isFinal = failure.kind === 'tooLarge' || failure.kind === 'untrusted';
    return (
      <FileProblem
        title={t(`${format}.failed`)}
        message={describeDownload(failure, format)}
        onRetry={isFinal ? undefined : fetchAgain}
      />
    );
  }
  const label = t(`${format}.downloading`);
  return (
    <Page centered>
      {progress ? (
        <EmptyState
          icon={format}
          title={t('progress', {percent: Math.round(progress * 100)})}>
          <ProgressBar label={label} fraction={progress} />
        </EmptyState>
      ) : (
        <Spinner label={label} />
      )}
    </Page>
  );
}

/** One file, from download to pages or picture. Its children are notices that go above it. */
export function FileContent({
  file,
  onRefused,
  children,
}: PropsWithChildren<FileContentProps>) {
  const format = formatOf(file);
  const fetchedAt = useAppSelector(state =>
    isRemote(file) ? selectCachedFile(state, file)?.fetchedAt : undefined,
  );
  return (
    <>
      <ScrollView
        style={styles.notices}
        contentContainerStyle={styles.noticeList}>
        {fetchedAt !== undefined && <StaleDataNotice fetchedAt={fetchedAt} />}
        {children}
      </ScrollView>
      {format ? (
        <OpenFile
          key={idOfFile(file)}
          file={file}
          format={format}
          onRefused={onRefused}
        />
      ) : (
        <FileProblem
          title={t('unsupported')}
          message={isRemote(file) ? t('unsupportedHint') : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notices: {flexGrow: 0, flexShrink: 0, maxHeight: '35%'},
  noticeList: {gap: space.xs, paddingHorizontal: space.m, paddingTop: space.xs},
});
