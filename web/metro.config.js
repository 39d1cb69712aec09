const { createMetroConfig } = require('@snackbox/app/create-metro-config');

module.exports = createMetroConfig(module.path);
