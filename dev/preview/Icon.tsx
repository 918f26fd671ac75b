import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactElement } from 'react';

export type IconName = keyof typeof glyphs;

export function Icon({ name }: { name: IconName }): ReactElement {
  return (
    <span className="icon" aria-hidden>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
