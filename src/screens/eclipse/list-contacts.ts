import type { EclipseView } from '@/domain/eclipse/besselian';
import { isSunUp, type LocalCircumstances } from '@/domain/eclipse/circumstances';
import { t } from '@/i18n';

export interface Contact {
  label: string;
  view: EclipseView;
  isBelowHorizon: boolean;
}

/** Lists the contacts, with any sunrise and sunset, in time order. */
export const listContacts = (circumstances: LocalCircumstances): Contact[] => {
  const central = circumstances.eclipseType === 'total' ? 'total' : 'annular';
  const labelKeys = {
    c1: 'c1',
    c2: `${central}C2`,
    maximum: 'maximum',
    c3: `${central}C3`,
    c4: 'c4',
    sunrise: 'sunrise',
    sunset: 'sunset',
  } as const;
  return (Object.keys(labelKeys) as (keyof typeof labelKeys)[])
    .flatMap((name) => {
      const view = circumstances[name];
      if (!view) return [];
      const isCrossing = name === 'sunrise' || name === 'sunset';
      return {
        label: t(`eclipse.contact.${labelKeys[name]}`),
        view,
        isBelowHorizon: !isCrossing && !isSunUp(view),
      };
    })
    .sort((a, b) => a.view.timeMs - b.view.timeMs);
};
