import { readFileSync, statSync } from 'node:fs';

import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

const inExport = (file) => `.local/test/phone/${file}`;

describe.each(['ios', 'android'])('the production %s export', (platform) => {
  const { fileMetadata } = JSON.parse(readFileSync(inExport('metadata.json'), 'utf8'));
  const { bundle, assets } = fileMetadata[platform];
  const code = readFileSync(inExport(bundle));

  test('has the given project, and nothing from dev/', () => {
    const marks = ['sample-studio', 'demo-denge', 'denge.test', 'firestoreSocket'];
    expect(marks.filter((mark) => code.includes(mark))).toEqual(['sample-studio']);
  });

  test('stays under 7.4 MB of code and 1.1 MB of assets', () => {
    expect(code.length).toBeLessThan(7_400_000);
    const assetBytes = sumBy(uniqBy(assets, 'path'), ({ path }) => statSync(inExport(path)).size);
    expect(assetBytes).toBeLessThan(1_100_000);
  });
});
