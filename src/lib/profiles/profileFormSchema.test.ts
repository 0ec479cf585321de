import { createProfile } from './profileEdits';
import { createProfileFormSchema } from './profileFormSchema';

const fields = {
  name: 'core-01',
  host: '192.0.2.1',
  port: 443,
  apiType: 'auto',
  trustMode: 'tofu',
  site: '',
  vrfNote: '',
  syncEnabled: true,
};
const profileWithoutLogin = createProfile('profile-1', fields, 0);
const profileWithLogin = { ...profileWithoutLogin, credentialRef: 'credential.0' };

function listInvalidFields(savedProfile, values) {
  const formValues = { ...fields, port: '443', username: '', password: '', ...values };
  return (
    createProfileFormSchema(savedProfile)
      .safeParse(formValues)
      .error?.issues.flatMap(({ path }) => path) ?? []
  );
}

it('requires a login for a new profile', () => {
  expect(listInvalidFields(undefined, {})).toEqual(['username', 'password']);
});

it('requires the password again when the host of a profile with a login changes', () => {
  expect(listInvalidFields(profileWithLogin, { host: '192.0.2.2' })).toEqual(['password']);
});

it('accepts an edit to a received profile without a login', () => {
  expect(listInvalidFields(profileWithoutLogin, { host: '192.0.2.2' })).toEqual([]);
});

it("requires a username with a received profile's first password", () => {
  expect(listInvalidFields(profileWithoutLogin, { password: 'typed' })).toEqual(['username']);
});
