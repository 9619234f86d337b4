import type {routes} from '@companion/contract';
import {Button, Column, IconLine} from '@companion/ui';
import {memo, useState} from 'react';
import type * as z from 'zod';
import {t} from './i18n';

export type LeaveTypeList = z.infer<typeof routes.listLeaveTypes.reply>;

/** The types that the ERP leaves out of the app, each with its reason. Several are folded away at first. */
export const UnavailableTypes = memo(
  ({unavailable}: Pick<LeaveTypeList, 'unavailable'>) => {
    const [isOpen, setOpen] = useState(false);
    if (!unavailable?.length) {
      return null;
    }
    const count = unavailable.length;
    return (
      <Column gap="xs">
        {count > 1 && (
          <Button
            look="plain"
            icon={isOpen ? 'up' : 'down'}
            label={t('type.leftOut', {count})}
            onPress={() => setOpen(!isOpen)}
          />
        )}
        {(isOpen || count === 1) &&
          unavailable.map((type, index) => (
            <IconLine
              key={index}
              icon="lock"
              text={t('type.unavailable', type)}
            />
          ))}
      </Column>
    );
  },
);
