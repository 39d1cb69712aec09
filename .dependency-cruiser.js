/** Each rule forbids imports from the paths that match `from` to those that match `to`. */
const FORBIDDEN_IMPORTS = [
  {
    name: 'shipped-code-has-no-fakes',
    from: { path: '^(app|core|server|web)/' },
    to: { path: '^(bench|dev|test)/' },
  },
  {
    name: 'core-is-portable',
    from: { path: '^core/' },
    to: {
      pathNot: [
        '^core/',
        'node_modules/(date-fns|libphonenumber-js|valibot)/',
        'node_modules/zustand/.*vanilla',
      ],
    },
  },
  { name: 'server-has-no-app-code', from: { path: '^server/' }, to: { path: '^(app|web)/' } },
  {
    name: 'app-has-no-server-or-browser-code',
    from: { path: '^app/' },
    to: { path: '^(server|web)/' },
  },
  {
    name: 'only-the-phone-entry-uses-the-phone-device',
    from: { pathNot: '^app/(index.ts|src/device/phone/)' },
    to: { path: '^app/src/device/phone/' },
  },
  {
    name: 'only-navigation-joins-screens',
    from: { pathNot: '^app/src/(navigation|screens)/' },
    to: { path: '^app/src/screens/' },
  },
  {
    name: 'screens-are-independent',
    from: { path: '^app/src/screens/([^/]+)/' },
    to: { path: '^app/src/screens/', pathNot: '^app/src/screens/$1/' },
  },
  {
    name: 'child-screens-load-no-navigator',
    from: { path: '^app/src/(builder|pictures|screens/child|state|ui)/' },
    to: { path: '@react-navigation' },
  },
  {
    name: 'pictures-read-no-state',
    from: { path: '^app/src/pictures/' },
    to: { path: '^app/src/', pathNot: '^app/src/(pictures|ui)/' },
  },
  {
    name: 'ui-has-no-domain-code',
    from: { path: '^app/src/ui/' },
    to: { path: '^(app|core)/src/', pathNot: '^app/src/ui/' },
  },
  {
    name: 'only-the-toaster-loads-reanimated',
    from: { pathNot: '^app/(index.ts|src/toasts/toaster.tsx)' },
    to: { path: 'sonner-native|react-native-(reanimated|gesture-handler)' },
  },
  {
    name: 'lazy-chunks-stay-lazy',
    from: {},
    to: { path: '/(adult-screens.ts|lazy-drawings.ts|toaster.tsx)$', dynamic: false },
  },
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
];

module.exports = {
  forbidden: FORBIDDEN_IMPORTS.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
