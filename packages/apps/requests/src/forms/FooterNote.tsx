import {
  FOOTER_TEXT_SCALE,
  Icon,
  Row,
  Text,
  useAnnouncement,
  type Tone,
} from '@companion/ui';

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
      <Icon
        name={tone === 'neutral' ? 'info' : 'alert'}
        tone={tone}
        size={14}
      />
      <Text
        variant="small"
        tone={tone}
        maxFontSizeMultiplier={FOOTER_TEXT_SCALE}>
        {text}
      </Text>
    </Row>
  );
}
