import { writeFile } from 'node:fs/promises';

import { exportApp } from './lib/export-app';
import { packFunctions } from './lib/pack-functions';
import { assembleRules } from './lib/rules';
import { main, Stop } from './lib/run';

const PRODUCTION_NODE = '24';

/** Whatever the shell holds, a production build takes nothing from dev/. */
const PRODUCTION = {
  APP_VARIANT: '',
  DENGE_BACKEND: '',
  DENGE_MEDIA_STORE: '',
  DENGE_PUSH_SERVICE: '',
};

main(async () => {
  const target = process.argv[2];
  if (target === 'functions') {
    await (await packFunctions('dist/functions', PRODUCTION_NODE)).dispose();
    await writeFile('firestore.rules', assembleRules());
  } else if (target === 'web' || target === 'phone') {
    await exportApp(target, `dist/${target}`, PRODUCTION);
  } else {
    throw new Stop('Name what to build: web, phone or functions.');
  }
  console.log(`Built dist/${target}`);
});
