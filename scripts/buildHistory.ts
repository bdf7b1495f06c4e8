import { parseArgs } from 'node:util';
import { buildHistoryAssets } from './history/buildHistoryAssets';

const { values } = parseArgs({
  options: {
    refresh: { type: 'boolean', default: false },
    'fred-url': { type: 'string', default: 'https://fred.stlouisfed.org/graph/fredgraph.csv' },
  },
});

buildHistoryAssets({
  dataDirectory: 'data',
  outputDirectory: 'assets/history',
  refreshUrl: values.refresh ? values['fred-url'] : undefined,
}).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
