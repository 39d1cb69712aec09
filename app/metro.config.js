const { createMetroConfig } = require('./create-metro-config');

module.exports = createMetroConfig(module.path);
