import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useSetting } from '@/hooks/useSetting';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import type { Settings } from '@/services/settings/settings';

import { type SelectOption, SelectRow } from './SelectRow';

/** Each language is named in itself, so that a user who cannot read the current one still finds theirs. */
const LANGUAGE_OPTIONS: SelectOption<Settings['language']>[] = [
  { value: 'en', title: 'English' },
  { value: 'tr', title: 'Türkçe' },
];

export function DisplaySection(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const selectedLanguage = useSetting('language');
  const selectedTheme = useSetting('theme');
  const themeOptions: SelectOption<Settings['theme']>[] = [
    {
      value: 'system',
      icon: 'phone-portrait',
      title: t('settings.display.themes.system'),
      subtitle: t('settings.display.systemThemeNote'),
    },
    { value: 'light', icon: 'sunny', title: t('settings.display.themes.light') },
    { value: 'dark', icon: 'moon', title: t('settings.display.themes.dark') },
  ];

  return (
    <>
      <SectionHeading title={t('settings.display.heading')} />
      <Card separatorInset="icon">
        <SelectRow
          icon="language"
          title={t('settings.display.language')}
          options={LANGUAGE_OPTIONS}
          selectedValue={selectedLanguage}
          onSelect={(language) => updateSettings({ language })}
        />
        <SelectRow
          icon="contrast"
          title={t('settings.display.appearance')}
          options={themeOptions}
          selectedValue={selectedTheme}
          onSelect={(theme) => updateSettings({ theme })}
        />
      </Card>
    </>
  );
}
