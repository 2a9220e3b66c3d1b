/** Lowest first. A folder may import only from the layers before its own. */
const BACKEND = [
  ['common'],
  ['database', 'uploads'],
  ['mail', 'users', 'sandbox'],
  ['auth'],
  ['media'],
  ['catalog'],
  ['articles', 'coupons', 'realtime', 'bookings'],
  ['notices'],
  ['itineraries'],
  ['tickets', 'messages'],
  ['checkout'],
  ['trips', 'runs', 'erasure'],
  ['sheets'],
  ['demo'],
  ['server'],
  ['cli'],
];
const FRONTEND = [
  ['styles', 'locales'],
  ['utils'],
  ['services'],
  ['stores'],
  ['hooks'],
  ['components'],
  ['screens'],
  ['navigation'],
];

const oneWay = (root, layers) =>
  layers.flatMap((layer, depth) =>
    layer.map((folder) => ({
      name: `${folder}-imports-only-lower-layers`,
      severity: 'error',
      from: { path: `^${root}/${folder}/` },
      to: {
        path: `^${root}/(${layers.slice(depth).flat().join('|')})/`,
        pathNot: `^${root}/${folder}/`,
      },
    })),
  );

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'contract-stands-alone',
      { path: '^contract/' },
      { path: '^(backend|frontend)/' },
    ),
    forbid(
      'app-and-server-share-only-the-contract',
      { path: '^(backend|frontend)/' },
      { path: '^(backend|frontend)/', pathNot: '^$1/' },
    ),
    ...oneWay('backend/src', BACKEND),
    ...oneWay('frontend/src', FRONTEND),
  ],
  options: {
    includeOnly: '^((contract|backend|frontend)/src|bench|faults)/',
    exclude: '\\.(spec|test)\\.tsx?$',
    tsPreCompilationDeps: true,
  },
};
