import 'react-native-gesture-handler/jestSetup';

import { partsIn } from '../../support/tables';

// Each file in mocks/ stands in for native modules that jest-expo does not cover.
partsIn('test/native/support/mocks');

require('@/global.css');

// Real views have this DOM method; the preset's mock does not.
require('react-native').View.prototype.contains = () => true;

// A screen's modules load when it first renders, which is slow on a cold cache.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
