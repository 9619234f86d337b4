import {Notice, Text} from '@companion/ui';
import {ScrollView, StyleSheet} from 'react-native';
import {t} from '../i18n';
import type {Draft} from '../state/storedDrafts';

interface RejectionNoticeProps {
  rejection: NonNullable<Draft['rejection']>;
  /** It sits above the page, so a long comment scrolls by itself. */
  isPinned?: boolean;
}

/** Why the request that a draft fixes was rejected. */
export function RejectionNotice({
  rejection: {decidedBy: name, comment},
  isPinned,
}: RejectionNoticeProps) {
  const words = comment && <Text selectable>{comment}</Text>;
  return (
    <Notice
      tone="danger"
      icon="comment"
      message={name ? t('fix.rejectedBy', {name}) : t('fix.rejected')}>
      {words && isPinned ? (
        <ScrollView tabIndex={0} style={styles.pinned}>
          {words}
        </ScrollView>
      ) : (
        words
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({pinned: {maxHeight: 76}});
