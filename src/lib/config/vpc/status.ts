import { abbreviateInterfaceName } from '../../model/interfaceName';
import type { VpcStatus } from '../../model/layer2';
import type { AreaProblem } from '../ConfigArea';
import { createProblem } from '../shared/findings';

export function listVpcProblems({
  domainId,
  isPeerUp,
  isKeepaliveUp,
  isConsistent,
  vpcs,
}: VpcStatus): AreaProblem[] {
  const problems: AreaProblem[] = [];
  if (!isPeerUp) problems.push(createProblem('critical', 'fabricAreas.vpc.problems.peerDown', { domainId }));
  // Without a peer the consistency check always fails.
  else if (!isConsistent)
    problems.push(createProblem('critical', 'fabricAreas.vpc.problems.inconsistent', { domainId }));
  if (!isKeepaliveUp)
    problems.push(createProblem('warning', 'fabricAreas.vpc.problems.keepaliveDown', { domainId }));
  for (const vpc of vpcs) {
    const values = { vpcId: vpc.id, channelName: abbreviateInterfaceName(vpc.interfaceName) };
    if (!vpc.isConsistent)
      problems.push(createProblem('critical', 'fabricAreas.vpc.problems.vpcInconsistent', values));
    else if (!vpc.isUp) problems.push(createProblem('warning', 'fabricAreas.vpc.problems.vpcDown', values));
  }
  return problems;
}
