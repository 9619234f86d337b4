import {t} from '.';
import {formatPlainNumber} from '../region/format';

/** Rounded up, so that a file just over a limit never reads as equal to it. */
export const formatBytes = (bytes: number) =>
  bytes < 1_000_000
    ? t('kilobytes', {size: Math.ceil(bytes / 1000)})
    : t('megabytes', {
        size: formatPlainNumber(Math.ceil(bytes / 100_000) / 10),
      });
