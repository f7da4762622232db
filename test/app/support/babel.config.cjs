// As under Metro's inline requires, a module loads on first use, so jest compiles only what runs.
// The testing library can't wait, since loading it is what registers its clean-up.
const lazyImports = (name) => !name.startsWith('@testing-library/');

module.exports = { presets: [['babel-preset-expo', { lazyImports }]] };
