import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../atoms/Icon';
import {Column, Row} from '../atoms/Stack';
import {Text} from '../atoms/Text';
import {shorten} from '../shorten';
import {useAnnouncement} from '../useAnnouncement';
import type {IconName} from '../theme/icons';
import {FOOTER_TEXT_SCALE, radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {usePalette} from '../theme/theme';
import {Button} from './Button';

const MAX_MESSAGE_LENGTH = 1200;

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
  /** Spoken when it appears or changes. */
  announced?: boolean;
  inFooter?: boolean;
}

/** Something the user should know, and what they can do about it. */
export function Notice({
  message,
  tone = 'primary',
  icon,
  action,
  announced,
  inFooter,
  children,
}: PropsWithChildren<NoticeProps>) {
  const text = shorten(message, MAX_MESSAGE_LENGTH);
  useAnnouncement(announced ? text : undefined);
  const isProblem = tone === 'danger' || tone === 'waiting';
  return (
    <View style={[styles.notice, {backgroundColor: usePalette()[tone].fill}]}>
      <Row style={[styles.words, Boolean(children) && styles.wholeWidth]}>
        <Icon name={icon ?? (isProblem ? 'alert' : 'info')} tone={tone} />
        <Column grow gap="xs">
          <Text
            variant="small"
            tone={tone}
            maxFontSizeMultiplier={inFooter ? FOOTER_TEXT_SCALE : undefined}>
            {text}
          </Text>
          {children}
        </Column>
      </Row>
      {action && <Button look="plain" tone={tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.control,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    paddingHorizontal: space.m,
    paddingVertical: 10,
    gap: 10,
  },
  wholeWidth: {flexBasis: '100%'},
});
