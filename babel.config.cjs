module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Rewrites imports from react-native-paper so that a bundle contains only the components in use.
    production: { plugins: ['react-native-paper/babel'] },
    // Metro implements `import()` in the app; Jest runs CommonJS.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
