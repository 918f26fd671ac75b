import { useContext } from 'react';
import { FormatterContext } from '../context/FormatterContext';
import type { Formatter } from '../i18n';

export function useFormatter(): Formatter {
  const formatter = useContext(FormatterContext);
  if (formatter === null) {
    throw new Error('useFormatter was called outside FormatterProvider');
  }
  return formatter;
}
