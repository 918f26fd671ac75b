import { describeBoot } from './bootScenario';

describeBoot('ios');
