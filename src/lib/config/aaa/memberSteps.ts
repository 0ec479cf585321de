interface MemberStep {
  action: 'add' | 'remove';
  serverName: string;
}

/** The number of leading `desiredNames` that `currentNames` already holds in that order. */
function countOrderedNames(currentNames: string[], desiredNames: string[]): number {
  return currentNames.reduce((count, name) => (name === desiredNames[count] ? count + 1 : count), 0);
}

/**
 * A switch appends each server to its group, so one is moved by removing and adding it. Servers that leave go last,
 * because a login between two steps must never find the group empty.
 */
export function listMemberSteps(currentNames: string[], desiredNames: string[]): MemberStep[] {
  const steps: MemberStep[] = [];
  for (const serverName of desiredNames.slice(countOrderedNames(currentNames, desiredNames))) {
    if (currentNames.includes(serverName)) steps.push({ action: 'remove', serverName });
    steps.push({ action: 'add', serverName });
  }
  for (const serverName of currentNames) {
    if (!desiredNames.includes(serverName)) steps.push({ action: 'remove', serverName });
  }
  return steps;
}
