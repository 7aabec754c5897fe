import type { ReactElement } from 'react';

import { ListCard } from '@/components/controls/Card';
import { ColorDot } from '@/components/controls/ColorDot';
import { Section } from '@/components/controls/Section';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { TIMELINE_BANDS, type TimelineBand } from '@/domain/settings';
import { t } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';
import { BAND_DOT_COLORS } from '@/theme/astronomy-colors';

export const TimelineBandSettings = (): ReactElement => {
  const visibleBands = useSettingsStore((state) => state.timelineBands);
  const setBandVisibility = (band: TimelineBand, isVisible: boolean): void =>
    updateSettings({
      timelineBands: isVisible ? [...visibleBands, band] : visibleBands.filter((other) => other !== band),
    });

  return (
    <Section title={t('settings.timelineBands')}>
      <ListCard>
        {TIMELINE_BANDS.map((band) => (
          <ToggleRow
            key={band}
            title={t(`astronomy.period.${band}`)}
            leading={<ColorDot color={BAND_DOT_COLORS[band]} />}
            isOn={visibleBands.includes(band)}
            onChange={(isOn) => setBandVisibility(band, isOn)}
          />
        ))}
      </ListCard>
    </Section>
  );
};
