import {defineTranslations} from '@companion/ui';
import en from './en.json';

export const t = defineTranslations('leave-cancellation', {en});
