import { describeAreaLifecycle } from '../../../test/areas/describeAreaLifecycle';
import { managementScenarios } from '../../../test/areas/managementScenarios';

managementScenarios.forEach(describeAreaLifecycle);
