import fc from 'fast-check';

type Mutation = (member: unknown) => unknown;

function listMemberPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [[]];
  const descendantPaths = Object.entries(value).flatMap(([key, member]) =>
    listMemberPaths(member).map((memberPath) => [key, ...memberPath]),
  );
  return [[], ...descendantPaths];
}

/** Returns a copy. A mutation that returns undefined deletes the member. */
function applyMutation(value: unknown, [targetKey, ...remainingPath]: string[], mutation: Mutation): unknown {
  if (targetKey === undefined) return mutation(value);
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value)
    .map(([key, member]) => [
      key,
      key === targetKey ? applyMutation(member, remainingPath, mutation) : member,
    ])
    .filter(([, member]) => member !== undefined);
  return Array.isArray(value) ? entries.map(([, member]) => member) : Object.fromEntries(entries);
}

const replacementArbitrary = fc.oneof(
  fc.constantFrom(undefined, null, '', '-', 'N/A', 'constructor', -1, 0.5, 1e30, true, {}, [], [null]),
  fc.jsonValue({ maxDepth: 2 }),
);

const mutationArbitrary = fc.oneof(
  replacementArbitrary.map<Mutation>((replacement) => () => replacement),
  fc.constantFrom<Mutation>(
    (member) => [member],
    (member) => [member, member],
    (member) => (Array.isArray(member) ? member[0] : JSON.stringify(member)),
    (member) => (typeof member === 'string' ? member.slice(0, member.length / 2) : member),
  ),
);

/** Copies of a JSON value in which one to three members are deleted, replaced, retyped, wrapped or cut short. */
export function createMutatedJsonArbitrary(value: unknown): fc.Arbitrary<unknown> {
  const editArbitrary = fc.tuple(fc.constantFrom(...listMemberPaths(value)), mutationArbitrary);
  return fc
    .array(editArbitrary, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce<unknown>(
        (result, [memberPath, mutation]) => applyMutation(result, memberPath, mutation) ?? null,
        value,
      ),
    );
}
