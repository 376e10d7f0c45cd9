import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { Themed } from '@/components/Themed';
import palettes from '@/core/palettes.json';
import { SchemeContext } from '@/core/theme';
import { useSettings } from '@/stores/settings';

import { Localised } from './Localised';
import { applySystemLook } from './systemLook';

export function Appearance({ children }: { children: ReactNode }) {
  const chosen = useSettings(({ theme }) => theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { page } = palettes[scheme];
  useEffect(() => applySystemLook(chosen, page), [chosen, page]);
  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page, card: page } }}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <Themed className="flex-1">
          <View className="flex-1 bg-page">
            <Localised>{children}</Localised>
          </View>
        </Themed>
      </ThemeProvider>
    </SchemeContext>
  );
}
