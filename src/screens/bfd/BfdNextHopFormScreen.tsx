import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { bfdArea } from '../../lib/config/bfd/area';
import { createBfdNextHopFormSchema } from '../../lib/config/bfd/formSchemas';
import {
  type BfdConfig,
  getNextHopKey,
  listMonitoredRoutes,
  listUnmonitoredNextHops,
} from '../../lib/config/bfd/schema';
import { setObject } from '../../lib/config/objectChanges';
import { joinDetails } from '../../lib/format/joinDetails';
import { abbreviateInterfaceName } from '../../lib/model/interfaceName';
import { AreaFormLoader, type AreaFormProps } from '../configure/AreaFormLoader';
import { AreaSection } from '../configure/AreaSection';
import { ChangeForm } from '../configure/ChangeForm';
import { RoutedInterfaceField } from '../configure/RoutedInterfaceField';

export function BfdNextHopFormScreen() {
  const { t } = useTranslation();
  return (
    <AreaFormLoader area={bfdArea} title={t('routingAreas.bfd.addNextHop')}>
      {(formProps) => <NextHopForm {...formProps} />}
    </AreaFormLoader>
  );
}

function NextHopForm(formProps: AreaFormProps<BfdConfig>) {
  const { config } = formProps;
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(createBfdNextHopFormSchema(config)),
    defaultValues: { interfaceName: '', nextHop: '' },
  });
  return (
    <ChangeForm
      {...formProps}
      form={form}
      buildDesiredConfig={(nextHop) => setObject(config, 'nextHops', getNextHopKey(nextHop), nextHop)}
    >
      <RoutedInterfaceField
        control={form.control}
        name="interfaceName"
        interfaceNames={Object.keys(config.context.interfaceVrfs)}
      />
      <TextField
        control={form.control}
        name="nextHop"
        label={t('routingAreas.nextHop')}
        hint={t('routingAreas.bfd.form.nextHopHint')}
        keyboard="address"
      />
      <AreaSection
        title={t('routingAreas.bfd.form.suggestions')}
        emptyText={t('routingAreas.bfd.form.noSuggestions')}
      >
        {listUnmonitoredNextHops(config).map((nextHop) => (
          <ListRow
            key={getNextHopKey(nextHop)}
            title={nextHop.nextHop}
            isTitleMono
            titleTone="accent"
            subtitle={joinDetails(
              abbreviateInterfaceName(nextHop.interfaceName),
              t('routingAreas.bfd.routeCount', { count: listMonitoredRoutes(config, nextHop).length }),
            )}
            onPress={() => form.reset(nextHop, { keepDefaultValues: true })}
          />
        ))}
      </AreaSection>
    </ChangeForm>
  );
}
