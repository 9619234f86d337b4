import {readNumber} from '@companion/contract';
import {
  Button,
  IconButton,
  Sheet,
  Text,
  TextField,
  Touchable,
} from '@companion/ui';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../i18n';
import {ZoomButtons, type ZoomProps} from './ZoomButtons';

interface PagingProps {
  pageCount: number;
  onPage(page: number): void;
}

function JumpSheet({
  pageCount,
  onPage,
  onClose,
}: PagingProps & {onClose(): void}) {
  const [text, setText] = useState('');
  const [wasTried, setTried] = useState(false);
  const {value: page = 0} = readNumber(text);
  const isValid = Number.isInteger(page) && page >= 1 && page <= pageCount;
  const range = t('pdf.jump.range', {pages: pageCount});

  const jump = () => {
    setTried(true);
    if (isValid) {
      onPage(page);
      onClose();
    }
  };

  return (
    <Sheet
      title={t('pdf.jump.title')}
      onClose={onClose}
      footer={<Button look="solid" label={t('pdf.jump.go')} onPress={jump} />}>
      <TextField
        autoFocus
        label={t('pdf.jump.page')}
        hint={range}
        error={wasTried && !isValid ? range : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={jump}
        inputMode="numeric"
      />
    </Sheet>
  );
}

interface PdfToolbarProps extends Omit<PagingProps, 'pageCount'>, ZoomProps {
  page: number;
  /** Undefined while the file opens. */
  pageCount: number | undefined;
}

export function PdfToolbar({
  page,
  pageCount = 0,
  zoom,
  onPage,
  onZoom,
}: PdfToolbarProps) {
  const [isJumping, setJumping] = useState(false);
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="up"
        label={t('pdf.previous')}
        disabled={page <= 1}
        onPress={() => onPage(page - 1)}
      />
      <IconButton
        icon="down"
        label={t('pdf.next')}
        disabled={page >= pageCount}
        onPress={() => onPage(page + 1)}
      />
      <Touchable
        accessibilityHint={t('pdf.jump.title')}
        disabled={pageCount < 2}
        onPress={() => setJumping(true)}
        style={styles.position}>
        <Text
          variant="label"
          tone={pageCount < 2 ? 'muted' : 'primary'}
          centered
          maxFontSizeMultiplier={1.3}>
          {pageCount
            ? t('pdf.position', {page, pages: pageCount})
            : t('pdf.opening')}
        </Text>
      </Touchable>
      <ZoomButtons zoom={zoom} onZoom={onZoom} />
      {isJumping && (
        <JumpSheet
          pageCount={pageCount}
          onPage={onPage}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  position: {flex: 1, justifyContent: 'center'},
});
