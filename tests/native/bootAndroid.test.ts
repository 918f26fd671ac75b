import { describeBoot } from './bootScenario';

describeBoot('android');
