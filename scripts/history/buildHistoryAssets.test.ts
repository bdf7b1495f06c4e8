import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildHistoryAssets } from './buildHistoryAssets';

const STORED_CSV = 'date,close\n2020-04-06,26\n2020-04-08,28\n2020-04-10,23\n';

let directory;
let server;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'wickcall-history-'));
  await writeFile(path.join(directory, 'eurusd_daily.csv'), STORED_CSV);
  await writeFile(path.join(directory, 'wti_daily.csv'), STORED_CSV);
});

afterEach(async () => {
  server?.close();
  server?.closeAllConnections();
  await rm(directory, { recursive: true });
});

async function refreshFromLoopback(body, status = 200) {
  server = createServer((_request, response) => response.writeHead(status).end(body)).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const refreshUrl = `http://127.0.0.1:${server.address().port}/fredgraph.csv`;
  await buildHistoryAssets({ dataDirectory: directory, outputDirectory: directory, refreshUrl });
}

function readOutput(fileName) {
  return readFile(path.join(directory, fileName), 'utf8');
}

test.each(['eurusd-weekly.json', 'wti-weekly.json'])(
  'the committed %s is built from data/',
  async (fileName) => {
    await buildHistoryAssets({ dataDirectory: 'data', outputDirectory: directory });
    expect(await readOutput(fileName)).toBe(
      await readFile(path.join('assets/history', fileName), 'utf8'),
    );
  },
);

test('a weekly candle starts on Monday and has the first, highest, lowest and last close', async () => {
  await buildHistoryAssets({ dataDirectory: directory, outputDirectory: directory });
  expect(JSON.parse(await readOutput('wti-weekly.json'))).toEqual([
    { t: '2020-04-06T00:00:00Z', o: 26, h: 28, l: 23, c: 23 },
  ]);
});

test('a refresh appends newer prices, skips missing values and keeps older prices', async () => {
  await refreshFromLoopback(
    'observation_date,DCOILWTICO\n2020-04-13,.\n2020-04-14,\n2020-04-20,-36.98\n',
  );
  expect(await readOutput('wti_daily.csv')).toBe(`${STORED_CSV}2020-04-20,-36.98\n`);
});

test('an incomplete last week is dropped', async () => {
  await refreshFromLoopback('DATE,DCOILWTICO\n2020-04-16,20\n');
  expect(JSON.parse(await readOutput('wti-weekly.json'))).toHaveLength(1);
});

test.each([
  [503, 'Unavailable', /status 503/],
  [200, '<html>\n<body>Sign in</body>', /not in the format/],
])(
  'a response with status %i and body %j leaves the data unchanged',
  async (status, body, expectedError) => {
    await expect(refreshFromLoopback(body, status)).rejects.toThrow(expectedError);
    expect(await readOutput('eurusd_daily.csv')).toBe(STORED_CSV);
  },
);
