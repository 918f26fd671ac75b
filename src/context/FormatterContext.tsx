import {
  createContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useLanguage } from '../hooks/useLanguage';
import { createFormatter, type Formatter } from '../i18n';

export const FormatterContext = createContext<Formatter | null>(null);

interface FormatterProviderProps {
  uses24HourClock: boolean;
  children: ReactNode;
}

export function FormatterProvider({
  uses24HourClock,
  children,
}: FormatterProviderProps): ReactElement {
  const language = useLanguage();
  const formatter = useMemo(
    () => createFormatter({ language, uses24HourClock }),
    [language, uses24HourClock],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
