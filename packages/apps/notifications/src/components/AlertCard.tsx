import {formatTime, useAppDispatch, useNow} from '@companion/core';
import {Badge, Card, IconLine, Row, Text} from '@companion/ui';
import {memo} from 'react';
import {t} from '../i18n';
import type {AlertRecord} from '../state/alertsSlice';
import {KINDS} from '../state/kinds';
import {openAlert} from '../state/openAlert';

export const AlertCard = memo(({alert}: {alert: AlertRecord}) => {
  const dispatch = useAppDispatch();
  const {kind, title, body, createdAt, read} = alert;
  const time = formatTime(createdAt, useNow());
  return (
    <Card
      tone={read ? 'neutral' : 'primary'}
      onPress={() => dispatch(openAlert(alert))}>
      <Text variant={read ? 'body' : 'strong'}>{title}</Text>
      {body !== '' && (
        <Text variant="small" numberOfLines={3}>
          {body}
        </Text>
      )}
      <Row wrap spread>
        <IconLine icon={KINDS[kind].icon} text={t(`${kind}.when`, {time})} />
        {!read && <Badge tone="primary" label={t('unread')} />}
      </Row>
    </Card>
  );
});
