import type {RequestKind} from '@companion/contract';
import {appNavigation, useAppSelector} from '@companion/core';
import {Fab, hideToast, MenuRow, Sheet} from '@companion/ui';
import {useState} from 'react';
import {v4 as uuid} from 'uuid';
import {t} from '../i18n';
import {selectNewKinds} from '../kinds';

export function NewRequestButton() {
  const kinds = useAppSelector(selectNewKinds);
  const [isChoosing, setChoosing] = useState(false);
  const [first, second] = kinds;
  if (!first) {
    return null;
  }
  function start(kind: RequestKind) {
    setChoosing(false);
    hideToast();
    appNavigation.navigate('RequestForm', {kind, localId: uuid()});
  }
  return (
    <>
      <Fab
        label={t('new')}
        onPress={() => (second ? setChoosing(true) : start(first.name))}
      />
      {isChoosing && (
        <Sheet title={t('new')} onClose={() => setChoosing(false)}>
          {kinds.map(({name, icon, label, hint}) => (
            <MenuRow
              key={name}
              icon={icon}
              label={label}
              hint={hint}
              onPress={() => start(name)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
