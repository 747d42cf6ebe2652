module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      // Inline requires do not defer `export * as locales`, so zod would evaluate every locale.
      test: (filePath = '') => /[\\/]node_modules[\\/]zod[\\/]/.test(filePath),
      plugins: [
        [
          '@babel/plugin-transform-modules-commonjs',
          { lazy: (source) => source.includes('locales') },
        ],
      ],
    },
  ],
};
