import { useTranslation } from 'react-i18next';
import { CodeBlock } from '../../components/CodeBlock';
import { Section } from '../../components/Section';

/** Configuration that the form cannot represent, as read-only text. */
export function UnmodelledConfig({ lines }: { lines: readonly string[] }) {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  return (
    <Section title={t('configure.unmodelled')} footnote={t('configure.unmodelledDetail')}>
      <CodeBlock text={lines.join('\n')} />
    </Section>
  );
}
