import { useTranslation } from 'react-i18next';
import { CodeBlock } from '../../components/CodeBlock';
import { Section } from '../../components/Section';
import type { ApiType } from '../../lib/profiles/SwitchProfile';

const NXAPI_COMMANDS = 'configure terminal\nfeature nxapi\nnxapi https port 443';
const RESTCONF_COMMANDS = 'configure terminal\nip http secure-server\nrestconf';

export function ApiCommands({ apiType }: { apiType: ApiType }) {
  const { t } = useTranslation();
  return (
    <>
      {apiType !== 'restconf' && (
        <Section title={t('connect.apiHelp.nxapi')} footnote={t('connect.apiHelp.nxapiNote')}>
          <CodeBlock text={NXAPI_COMMANDS} />
        </Section>
      )}
      {apiType !== 'nxapi' && (
        <Section title={t('connect.apiHelp.restconf')} footnote={t('connect.apiHelp.restconfNote')}>
          <CodeBlock text={RESTCONF_COMMANDS} />
        </Section>
      )}
    </>
  );
}
