import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatter, type Formatter } from '@vieiro/common/format/createFormatter';
import { useAppSelector } from '../useAppStore';
import { useLanguage } from './useLanguage';

const FormatterContext = createContext<Formatter | null>(null);

/** Shares one formatter, since creating an Intl.NumberFormat is slow on Hermes. */
export function FormatterProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const distanceUnit = useAppSelector((state) => state.settings.distanceUnit);
  const formatter = useMemo(
    () => createFormatter(language, distanceUnit, t),
    [language, distanceUnit, t],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}

export function useFormat(): Formatter {
  const formatter = useContext(FormatterContext);
  if (!formatter) throw new Error('useFormat was called outside FormatterProvider');
  return formatter;
}
