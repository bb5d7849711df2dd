import { createContext, useContext, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import type { Preferences } from '../types/preferences';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

const ColorsContext = createContext(DARK_COLORS);

interface Props {
  preference: Preferences['theme'];
  children: ReactNode;
}

export function ColorsProvider({ preference, children }: Props) {
  const systemScheme = useColorScheme();
  const isLight =
    (preference === 'system' ? systemScheme : preference) === 'light';
  return (
    <ColorsContext value={isLight ? LIGHT_COLORS : DARK_COLORS}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      {children}
    </ColorsContext>
  );
}

export function useColors(): Colors {
  return useContext(ColorsContext);
}
