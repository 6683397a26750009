import { useI18n } from '@/context/I18nContext';
import { useSettings } from '@/context/SettingsContext';
import { DATE_FORMATS } from '@/lib/date/dateFormat';
import { APPEARANCES, LANGUAGES } from '@/lib/settings/settings';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';

export function LanguageControl() {
  const { t } = useI18n();
  const { settings, updateSettings } = useSettings();
  return (
    <SegmentedControl
      label={t.settings.language}
      values={LANGUAGES}
      selectedValue={settings.language}
      getLabel={(language) => t.settings.languages[language]}
      onChange={(language) => updateSettings({ language })}
    />
  );
}

export function DisplaySettings() {
  const { t } = useI18n();
  const { settings, updateSettings } = useSettings();
  return (
    <Card>
      <LanguageControl />
      <SegmentedControl
        label={t.settings.dateFormat}
        values={DATE_FORMATS}
        selectedValue={settings.dateFormat}
        getLabel={(dateFormat) => t.calendar.formats[dateFormat]}
        onChange={(dateFormat) => updateSettings({ dateFormat })}
      />
      <SegmentedControl
        label={t.settings.appearance}
        values={APPEARANCES}
        selectedValue={settings.appearance}
        getLabel={(appearance) => t.settings.appearances[appearance]}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </Card>
  );
}
