import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language, type Settings } from '../../domain/settings';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useStores';
import { Card } from '../Card';
import { OptionSheet } from '../OptionSheet';
import { ControlRow, NavigationRow, SwitchRow } from '../Rows';
import { SegmentedControl } from '../SegmentedControl';

/** Each language under its own name, so that a reader of it can find it. */
const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
};

export function GeneralSection() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const reportSave = useSaveReporter();
  const temperatureUnit = useSetting('temperatureUnit');
  const language = useSetting('language');
  const sound = useSetting('sound');
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);

  const saveSettings = (changes: Partial<Settings>) => reportSave(settings.updateSettings(changes));
  const getLanguageName = (value: Language | null) =>
    value ? LANGUAGE_NAMES[value] : t('settings.deviceLanguage');

  return (
    <>
      <Card heading={t('settings.general')}>
        <ControlRow label={t('settings.temperatureUnit')}>
          <SegmentedControl<Settings['temperatureUnit']>
            label={t('settings.temperatureUnit')}
            options={[
              { value: 'C', label: '°C', accessibilityLabel: t('settings.celsius') },
              { value: 'F', label: '°F', accessibilityLabel: t('settings.fahrenheit') },
            ]}
            value={temperatureUnit}
            onChange={(value) => saveSettings({ temperatureUnit: value })}
          />
        </ControlRow>
        <NavigationRow
          label={t('settings.language')}
          value={getLanguageName(language)}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <SwitchRow
          label={t('settings.sound')}
          isOn={sound}
          onChange={(isOn) => saveSettings({ sound: isOn })}
        />
      </Card>
      <OptionSheet
        isVisible={isChoosingLanguage}
        title={t('settings.language')}
        options={[null, ...LANGUAGES].map((value) => ({ value, label: getLanguageName(value) }))}
        value={language}
        onSelect={(value) => saveSettings({ language: value })}
        onClose={() => setIsChoosingLanguage(false)}
      />
    </>
  );
}
