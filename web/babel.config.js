module.exports = require('@snackbox/app/babel.config');
