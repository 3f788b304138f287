// A directory of src/ may import only from its own layer and the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'containers',
  'components',
  'store',
  'sync',
  'printing',
  'api',
  'storage',
  'platform',
  'i18n|theme',
  'domain',
  'types',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-no-higher-layer`,
  from: { path: `^src/(${layer})/` },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const otherRules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  { name: 'no-unresolved-imports', from: {}, to: { couldNotResolve: true } },
  {
    name: 'source-imports-only-source',
    from: { path: '^src/' },
    to: { pathNot: '^(assets|node_modules|src)/', couldNotResolve: false },
  },
  {
    name: 'entry-imports-no-development-code',
    from: { path: '^(index.ts|App.tsx)$' },
    to: { path: '^(benchmarks|dev|e2e|scripts|test)/' },
  },
  {
    name: 'no-development-packages',
    from: {},
    to: { dependencyTypes: ['npm-dev', 'npm-no-pkg'], dependencyTypesNot: ['type-only'] },
  },
  {
    name: 'components-take-data-as-props',
    from: { path: '^src/components/' },
    to: { path: '^src/(api|storage|store|sync)/' },
  },
];

module.exports = {
  forbidden: [...layerRules, ...otherRules].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
      mainFields: ['react-native', 'main', 'types'],
    },
  },
};
