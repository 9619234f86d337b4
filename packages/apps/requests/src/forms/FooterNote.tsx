import {Icon, Row, Text, useAnnouncement, type Tone} from '@companion/ui';

/** Text in a footer grows less than the rest, or it would leave no room for the form. */
export const FOOTER_TEXT_SCALE = 1.3;

/** A warning, or why the form cannot be submitted. */
export function FooterNote({
  text,
  tone,
  silent,
}: {
  text: string;
  tone: Tone;
  silent?: boolean;
}) {
  useAnnouncement(silent ? undefined : text);
  return (
    <Row>
      <Icon name="alert" tone={tone} size={14} />
      <Text
        variant="small"
        tone={tone}
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {text}
      </Text>
    </Row>
  );
}
