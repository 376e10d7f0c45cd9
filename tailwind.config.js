const { light } = require('./src/core/palettes.json');

module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Or every element of the web app would carry some fifty variables, and take longer to style.
  experimental: { optimizeUniversalDefaults: true },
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
