import { PLATFORMS, readPhoneExport } from '../support/phone-export';

test.each(PLATFORMS)('the %s export has the given project, and nothing from dev/', (platform) => {
  const { code } = readPhoneExport('.local/test/phone', platform);
  const marks = ['sample-studio', 'demo-denge', 'denge.test', 'firestoreSocket'];
  expect(marks.filter((mark) => code.includes(mark))).toEqual(['sample-studio']);
});
