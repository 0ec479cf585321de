import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { ConfigAreaId } from '../../lib/config/ConfigArea';
import { abbreviateInterfaceName, getInterfaceKind } from '../../lib/model/interfaceName';
import { useOpenEditor } from '../navigation/useAppNavigation';

type ButtonProps = ComponentProps<typeof Button>;

export function EditAreaButton({
  areaId,
  ...buttonProps
}: { areaId: ConfigAreaId } & Pick<ButtonProps, 'label' | 'variant'>) {
  const openEditor = useOpenEditor();
  return <Button {...buttonProps} onPress={() => openEditor('ConfigArea', { areaId })} />;
}

/** False for a switch's own label, such as `CPU` or `vPC Peer-Link`, and for a tunnel. */
export function isEditableInterface(interfaceName: string | null): interfaceName is string {
  return interfaceName !== null && getInterfaceKind(interfaceName) !== 'other';
}

export function EditInterfaceButton({
  interfaceName,
  variant,
}: { interfaceName: string } & Pick<ButtonProps, 'variant'>) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  return (
    <Button
      variant={variant}
      label={t('tables.editInterface', { interfaceName: abbreviateInterfaceName(interfaceName) })}
      onPress={() => openEditor('InterfaceForm', { interfaceNames: [interfaceName] })}
    />
  );
}
