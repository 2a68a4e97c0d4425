import { readFileSync, statSync } from 'node:fs';

import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

export const PLATFORMS = ['ios', 'android'];

export function readPhoneExport(folder, platform) {
  const { fileMetadata } = JSON.parse(readFileSync(`${folder}/metadata.json`, 'utf8'));
  const { bundle, assets } = fileMetadata[platform];
  return {
    code: readFileSync(`${folder}/${bundle}`),
    assetBytes: sumBy(uniqBy(assets, 'path'), ({ path }) => statSync(`${folder}/${path}`).size),
  };
}
