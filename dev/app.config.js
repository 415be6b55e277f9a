// The omitted keys hold paths that are relative to the repository root.
const { icon, android, plugins, ...config } = require('../app.json').expo;

module.exports = { ...config, platforms: [...config.platforms, 'web'] };
