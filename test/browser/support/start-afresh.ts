import { eraseEverything } from '../../support/emulators';

export default eraseEverything;
