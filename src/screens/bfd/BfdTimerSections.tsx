import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import type { BfdConfig, BfdTimers } from '../../lib/config/bfd/schema';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaSection } from '../configure/AreaSection';
import { useOpenEditor } from '../navigation/useAppNavigation';

export function BfdTimerSections({ config: { global, interfaces, templates } }: { config: BfdConfig }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const formatTimers = (timers: BfdTimers) => t('routingAreas.bfd.timerSummary', { ...timers });

  return (
    <>
      <AreaSection
        title={t('routingAreas.bfd.timers')}
        emptyText={t('routingAreas.bfd.noTimers')}
        addAction={{
          label: t('routingAreas.bfd.addInterface'),
          onPress: () => openEditor('BfdInterfaceForm', {}),
        }}
      >
        {global.timers && (
          <ListRow
            title={t('routingAreas.bfd.globalTimers')}
            subtitle={formatTimers(global.timers)}
            hasChevron
            onPress={() => openEditor('BfdGlobalForm')}
          />
        )}
        {Object.entries(interfaces).map(([interfaceName, { timers, templateName }]) => (
          <ListRow
            key={interfaceName}
            title={abbreviateInterfaceName(interfaceName)}
            isTitleMono
            subtitle={
              timers ? formatTimers(timers) : t('routingAreas.bfd.templateName', { name: templateName ?? '' })
            }
            hasChevron
            onPress={() => openEditor('BfdInterfaceForm', { interfaceName })}
          />
        ))}
      </AreaSection>
      {!global.timers && (
        <AreaSection
          title={t('routingAreas.bfd.templates')}
          emptyText={t('routingAreas.bfd.noTemplates')}
          addAction={{
            label: t('routingAreas.bfd.addTemplate'),
            onPress: () => openEditor('BfdTemplateForm', {}),
          }}
        >
          {Object.entries(templates).map(([name, timers]) => (
            <ListRow
              key={name}
              title={name}
              isTitleMono
              subtitle={timers ? formatTimers(timers) : t('routingAreas.bfd.readOnlyTemplate')}
              hasChevron={timers !== null}
              onPress={timers ? () => openEditor('BfdTemplateForm', { name }) : undefined}
            />
          ))}
        </AreaSection>
      )}
    </>
  );
}
