import {defineTranslations} from '@companion/ui';
import en from './en.json';
import review from './review.en.json';

export const t = defineTranslations('approvals', {en: {...en, ...review}});
