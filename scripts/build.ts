import { exportApp } from './lib/export-app';
import { packFunctions } from './lib/pack-functions';
import { main, Stop } from './lib/run';
import { APP_SETTINGS, requireSettings } from './lib/settings';

main(async () => {
  const target = process.argv[2];
  if (target === 'functions') {
    await packFunctions('dist/functions');
  } else if (target === 'web' || target === 'phone') {
    requireSettings(APP_SETTINGS);
    await exportApp(target, `dist/${target}`);
  } else {
    throw new Stop('Name what to build: web, phone or functions.');
  }
  console.log(`Built dist/${target}`);
});
