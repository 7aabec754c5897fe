import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { TextField } from '@/components/forms/TextField';
import { parseCoordinates } from '@/domain/geodesy/parse-coordinates';
import { describeSurroundings } from '@/helpers/describe-surroundings';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';
import { useLocationsStore } from '@/stores/locations.store';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

import type { FormValidation, LocationForm } from './location-form';

interface LocationFieldsProps {
  form: LocationForm;
  errors: FormValidation['errors'];
  hasSubmitted: boolean;
  wasHome: boolean;
  onChange: (changes: Partial<LocationForm>) => void;
}

export const LocationFields = ({
  form,
  errors,
  hasSubmitted,
  wasHome,
  onChange,
}: LocationFieldsProps): ReactElement => {
  const homeName = useLocationsStore((state) => state.locations.find(({ isHome }) => isHome)?.name);
  const pin = usePinStore((state) => state.primary);
  const units = useSettingsStore((state) => state.units);
  const pinText = formatCoordinates(pin, PRECISE_COORDINATE_DIGIT_COUNT);
  const coordinates = parseCoordinates(form.coordinates);
  // Half-typed coordinates and a name that was just cleared are not errors yet.
  const [focusedField, setFocusedField] = useState<'name' | 'coordinates' | null>(null);
  const hidesNameError = focusedField === 'name' && form.name === '' && !hasSubmitted;
  const hidesCoordinatesError = focusedField === 'coordinates' && !hasSubmitted;
  const isWide = useIsWideLayout();
  const columnClasses = `gap-4 ${isWide ? 'flex-1' : 'grow-0'}`;

  return (
    <View className={`gap-4 py-2 ${isWide ? 'flex-row' : 'flex-col'}`}>
      <View className={columnClasses}>
        <TextField
          label={t('locations.editor.name')}
          value={form.name}
          error={hidesNameError ? null : errors.name}
          autoCapitalize="sentences"
          enterKeyHint="done"
          onChangeText={(name) => onChange({ name })}
          onFocus={() => setFocusedField('name')}
          onBlur={() => setFocusedField(null)}
        />
        <View>
          <TextField
            label={t('locations.editor.coordinates')}
            value={form.coordinates}
            error={hidesCoordinatesError ? null : errors.coordinates}
            helpText={
              coordinates
                ? describeSurroundings(pin, coordinates, units)
                : t('locations.editor.coordinatesHelp')
            }
            keyboardType="numbers-and-punctuation"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={(text) => onChange({ coordinates: text })}
            onFocus={() => setFocusedField('coordinates')}
            onBlur={() => setFocusedField(null)}
          />
          {form.coordinates !== pinText && (
            <View className="-mb-2 flex-row">
              <Chip
                icon="map-marker"
                label={t('locations.editor.usePin')}
                onPress={() => onChange({ coordinates: pinText })}
              />
            </View>
          )}
        </View>
      </View>
      <View className={columnClasses}>
        <TextField
          multiline
          label={t('locations.editor.notes')}
          placeholder={t('locations.editor.notesPlaceholder')}
          value={form.notes}
          error={errors.notes}
          onChangeText={(notes) => onChange({ notes })}
        />
        <Card>
          <ToggleRow
            title={t('locations.editor.isHome')}
            detail={
              form.isHome && !wasHome && homeName
                ? t('locations.editor.replacesHome', { name: homeName })
                : t('locations.editor.isHomeDetail')
            }
            leading={<Icon name="home-outline" />}
            isOn={form.isHome}
            onChange={(isHome) => onChange({ isHome })}
          />
        </Card>
      </View>
    </View>
  );
};
