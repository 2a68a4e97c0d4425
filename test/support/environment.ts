import { serverEnv, TEST_PORTS } from '@/dev/stack/settings';

Object.assign(process.env, serverEnv(TEST_PORTS));
