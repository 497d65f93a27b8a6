/** A layer may import the layers after it, and never those before it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['context'],
  ['redux'],
  ['tracking', 'reports'],
  ['database', 'counting', 'services', 'utils'],
  ['models', 'assets'],
];
const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee',
  '@op-engineering',
  '@react-native-async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents',
  '@rnmapbox',
  '@sayem314',
  'react-native-(background-geolocation|config|html-to-pdf|image-picker)',
  'react-native-(localize|permissions|share|sound)',
];
const NON_PRODUCTION = '^(dev|test)/|\\.test\\.tsx?$|\\.config\\.';

const matchDirectories = directories => `^(${directories.join('|')})/`;

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((directories, index) => ({
      name: `no-upward-import-from-${directories.join('-')}`,
      severity: 'error',
      from: {path: matchDirectories(directories), pathNot: NON_PRODUCTION},
      to: {path: matchDirectories(LAYERS.slice(0, index + 1).flat())},
    })),
    {
      name: 'no-react-in-logic',
      severity: 'error',
      from: {
        path: matchDirectories([
          'counting',
          'models',
          'database',
          'tracking',
          'reports',
        ]),
        pathNot: NON_PRODUCTION,
      },
      to: {path: '^node_modules/(@types/)?(react|react-native)/'},
    },
    {
      name: 'native-adapters-only-from-entry',
      severity: 'error',
      from: {pathNot: '^(index\\.js$|services/native/|test/native/)'},
      to: {path: '^services/native/'},
    },
    {
      name: 'device-libraries-only-in-adapters',
      severity: 'error',
      from: {pathNot: '^(services|test)/native/'},
      to: {path: `^node_modules/(${DEVICE_LIBRARIES.join('|')})/`},
    },
    {
      name: 'no-dev-code-in-production',
      severity: 'error',
      from: {pathNot: NON_PRODUCTION},
      to: {path: '^(dev|test)/'},
    },
    {
      name: 'no-circular-import',
      severity: 'error',
      from: {},
      to: {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}},
    },
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    exclude: {path: '^(android|ios|build|vendor)/'},
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
