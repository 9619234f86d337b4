import {useServices} from '@companion/core';
import {Button, Sheet, Text} from '@companion/ui';
import {useState} from 'react';
import {t} from '../i18n';

/** Says, until it is closed, that damage to the phone's storage has cost some of the user's work. */
export function LostWorkSheet() {
  const {unsent} = useServices().stores;
  const [isShown, setShown] = useState(unsent.hasLostRecords);
  const close = () => {
    unsent.acknowledgeLoss();
    setShown(false);
  };
  return (
    isShown && (
      <Sheet
        title={t('lostWork.title')}
        onClose={close}
        footer={
          <Button look="solid" label={t('lostWork.ok')} onPress={close} />
        }>
        <Text>{t('lostWork.message')}</Text>
      </Sheet>
    )
  );
}
