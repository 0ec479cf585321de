import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { qosArea } from '../../lib/config/qos/area';
import { listAttachments, listPolicyNames, type QosConfig } from '../../lib/config/qos/schema';
import { DIRECTIONS, groupByDirection } from '../../lib/config/shared/direction';
import { AreaScreen } from '../configure/AreaScreen';
import { AreaSection } from '../configure/AreaSection';
import { useOpenEditor } from '../navigation/useAppNavigation';
import { InterfaceLinks } from '../shared/InterfaceLinks';
import { describeClass, describeConditions } from './qosText';

export function QosAreaScreen() {
  const { t } = useTranslation('translation', { keyPrefix: 'policyAreas.qos' });
  const openEditor = useOpenEditor();
  return (
    <AreaScreen area={qosArea} title={t('title')}>
      {(config) => (
        <>
          <AreaSection
            title={t('policyMaps.title')}
            emptyText={t('policyMaps.empty')}
            footnote={t('policyMaps.footnote')}
            addAction={{ label: t('policyMaps.add'), onPress: () => openEditor('PolicyMapForm', {}) }}
          >
            {Object.entries(config.policyMaps).map(([policyName, { classes }]) => (
              <ListRow
                key={policyName}
                title={policyName}
                isTitleMono
                subtitle={classes.map(describeClass).join('\n')}
                trailing={
                  listAttachments(config, policyName).length === 0 && (
                    <Pill label={t('policyMaps.notAttached')} />
                  )
                }
                hasChevron
                onPress={() => openEditor('PolicyMapForm', { policyName })}
              />
            ))}
          </AreaSection>
          <AreaSection
            title={t('classMaps.title')}
            emptyText={t('classMaps.empty')}
            footnote={t('classMaps.footnote')}
            addAction={{ label: t('classMaps.add'), onPress: () => openEditor('ClassMapForm', {}) }}
          >
            {Object.entries(config.classMaps).map(([className, classMap]) => (
              <ListRow
                key={className}
                title={className}
                isTitleMono
                subtitle={describeConditions(classMap)}
                trailing={
                  listPolicyNames(config, className).length === 0 &&
                  !config.context.referencedNames.includes(className) && (
                    <Pill label={t('classMaps.unused')} />
                  )
                }
                hasChevron
                onPress={() => openEditor('ClassMapForm', { className })}
              />
            ))}
          </AreaSection>
          {Object.keys(config.policyMaps).map((policyName) => (
            <AttachedInterfaces key={policyName} config={config} policyName={policyName} />
          ))}
        </>
      )}
    </AreaScreen>
  );
}

function AttachedInterfaces({ config, policyName }: { config: QosConfig; policyName: string }) {
  const { t } = useTranslation();
  const interfaceNames = groupByDirection(listAttachments(config, policyName));
  return DIRECTIONS.filter((direction) => interfaceNames[direction].length > 0).map((direction) => (
    <Section key={direction} title={t(`policyAreas.qos.policyMaps.attachedTo.${direction}`, { policyName })}>
      <InterfaceLinks interfaceNames={interfaceNames[direction]} />
    </Section>
  ));
}
