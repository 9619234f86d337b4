import {defineTranslations} from './defineTranslations';
import en from './en.json';

export const t = defineTranslations('ui', {en});
