const { light } = require('./src/core/palettes.json');

// Unused here. Between them they put fifty variables on every element, which slows each screen.
const SET_VARIABLES = [
  ...['transform', 'translate', 'rotate', 'skew', 'scale', 'borderSpacing', 'touchAction'],
  ...['scrollSnapType', 'gradientColorStops', 'fontVariantNumeric', 'ringWidth', 'boxShadow'],
  ...['filter', 'backdropFilter', 'contain'],
];

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(SET_VARIABLES.map((plugin) => [plugin, false])),
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(light).map((token) => [token, `var(--${token})`])),
    },
    // Phones pick a weight by its font's name.
    fontFamily: {
      regular: 'Inter_400Regular',
      strong: 'Inter_600SemiBold',
      title: 'SourceSerif4_500Medium',
    },
    extend: {
      borderRadius: { chip: '8px', control: '12px', card: '16px' },
      maxWidth: { page: '560px' },
    },
  },
};
