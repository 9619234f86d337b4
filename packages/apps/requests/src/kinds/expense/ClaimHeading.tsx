import {Panel, Select, TextField} from '@companion/ui';
import {memo} from 'react';
import type {DraftForm} from '../../forms/DraftForm';
import {t} from './i18n';
import type {ClaimValues} from './values';

interface ClaimHeadingProps
  extends
    Pick<ClaimValues, 'title' | 'currency'>,
    Pick<DraftForm<ClaimValues>, 'change' | 'touch'> {
  titleError?: string;
  currencyError?: string;
  currencies: string[];
}

export const ClaimHeading = memo(
  ({
    title,
    titleError,
    currency,
    currencyError,
    currencies,
    change,
    touch,
  }: ClaimHeadingProps) => {
    return (
      <Panel>
        <TextField
          label={t('title')}
          value={title}
          error={titleError}
          onChangeText={text => change({title: text})}
          onBlur={() => touch('title')}
        />
        <Select
          label={t('currency')}
          options={currencies.map(value => ({value, label: value}))}
          value={currency}
          error={currencyError}
          onChange={next => change({currency: next})}
        />
      </Panel>
    );
  },
);
