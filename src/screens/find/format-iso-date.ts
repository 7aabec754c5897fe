import { createTimeFormatter } from '@/helpers/format-time';

/** Date.parse reads a YYYY-MM-DD date as midnight UTC. */
const UTC_FORMATTER = createTimeFormatter('Etc/GMT', true);

export const formatIsoDate = (isoDate: string): string => UTC_FORMATTER.formatDate(Date.parse(isoDate));

export const formatIsoMonth = (isoDate: string): string => UTC_FORMATTER.formatMonth(Date.parse(isoDate));
