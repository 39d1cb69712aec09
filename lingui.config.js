const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['de', 'en', 'es', 'fr'],
  format: formatter({ lineNumbers: false }),
  catalogs: [
    {
      path: '<rootDir>/app/src/locales/catalogs/{locale}',
      include: ['<rootDir>/app/src', '<rootDir>/web/src'],
    },
    {
      path: '<rootDir>/server/src/locales/catalogs/{locale}',
      include: ['<rootDir>/server/src'],
    },
  ],
};
