import {appNavigation} from '@companion/core';
import {Fab, hideToast, MenuRow, Sheet} from '@companion/ui';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {t} from '../i18n';
import {KIND_NAMES, KINDS} from '../kinds';

export function NewRequestButton() {
  const [isChoosing, setChoosing] = useState(false);
  return (
    <>
      <Fab label={t('new')} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <Sheet title={t('new')} onClose={() => setChoosing(false)}>
          {KIND_NAMES.filter(kind => KINDS[kind].blank).map(kind => (
            <MenuRow
              key={kind}
              icon={KINDS[kind].icon}
              label={KINDS[kind].label}
              hint={KINDS[kind].hint}
              onPress={() => {
                setChoosing(false);
                hideToast();
                appNavigation.navigate('RequestForm', {kind, localId: uuid()});
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
