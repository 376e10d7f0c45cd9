import { createContext, use } from 'react';

import palettes from './palettes.json';

export type Scheme = keyof typeof palettes;
export type Palette = typeof palettes.light;
export type Colour = keyof Palette;

export const SchemeContext = createContext<Scheme>('light');

/** For what a class name cannot colour: icons, SVG and native pickers. */
export const usePalette = (): Palette => palettes[use(SchemeContext)];
