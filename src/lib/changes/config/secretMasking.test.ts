import { SECRET_MASK } from '../../model/secret';
import { planMaskedOperations, scrubSecrets } from './secretMasking';

const planUser = async (_current, { name, password }) => [`username ${name} password ${password.secret}`];

it('masks a password without masking an equal username', async () => {
  const operations = await planMaskedOperations(
    [{}, { name: 'admin', password: { secret: 'admin' } }],
    planUser,
  );

  expect(operations).toEqual([`username admin password ${SECRET_MASK}`]);
});

it('masks a percent-encoded secret in a path', async () => {
  const planDeletion = async ({ community }) => [
    { method: 'DELETE', path: `/community=${encodeURIComponent(community.secret)}` },
  ];

  const operations = await planMaskedOperations([{ community: { secret: 'a/b c' } }, {}], planDeletion);

  expect(operations).toEqual([{ method: 'DELETE', path: `/community=${SECRET_MASK}` }]);
});

it('refuses a plan that would send the mask of a write-only secret', async () => {
  const configs = [{}, { name: 'admin', password: { secret: SECRET_MASK } }];

  await expect(planMaskedOperations(configs, planUser)).rejects.toThrow('Enter it again');
});

it('accepts a description made of asterisks', async () => {
  const operations = [`description ${SECRET_MASK}`];

  expect(await planMaskedOperations([{}, { key: { secret: SECRET_MASK } }], async () => operations)).toEqual(
    operations,
  );
});

it.each(['a"b/c', 'a%22b%2Fc', 'a\\"b/c'])('scrubs a secret that the switch echoes as %s', (spelling) => {
  expect(scrubSecrets(`invalid value ${spelling}`, ['a"b/c'])).toBe(`invalid value ${SECRET_MASK}`);
});
