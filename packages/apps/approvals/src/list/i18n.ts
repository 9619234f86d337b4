import {defineTranslations} from '@companion/ui';
import en from './en.json';

export const t = defineTranslations('approvalList', {en});
