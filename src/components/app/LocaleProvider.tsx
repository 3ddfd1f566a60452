import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAdapters } from '@/hooks/useAdapters';
import { FormattersContext } from '@/hooks/useFormatters';
import { createI18n } from '@/i18n/create-i18n';
import { getMsUntilNextDay } from '@/i18n/date-formatters';
import { createFormatters } from '@/i18n/formatters';

/** Provides translations and formatters, in the system's language until the settings are loaded. */
export function LocaleProvider({ children }: PropsWithChildren): ReactElement {
  const { appState, clock, system } = useAdapters();
  const [i18n] = useState(() => createI18n(system.getLanguageCodes()));
  const [formatters, setFormatters] = useState(() => createFormatters(i18n, clock, system.uses24HourClock()));

  // New formatters render their users again: after a change of language, of day or of the system's clock settings.
  useEffect(() => {
    function refreshFormatters(): void {
      setFormatters(createFormatters(i18n, clock, system.uses24HourClock()));
    }

    i18n.on('languageChanged', refreshFormatters);
    const nextDayTimer = setTimeout(refreshFormatters, getMsUntilNextDay(clock.getTime()));
    const unsubscribe = appState.subscribe((status) => {
      if (status === 'active') refreshFormatters();
    });
    return () => {
      i18n.off('languageChanged', refreshFormatters);
      clearTimeout(nextDayTimer);
      unsubscribe();
    };
  }, [i18n, appState, clock, system, formatters]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
