import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/SegmentedControl';
import { getAddressFamily, parseIpAddress } from '../../lib/model/ipAddress';
import type { AddressFamily } from '../../lib/model/layer3';

const FAMILIES: AddressFamily[] = ['ipv4', 'ipv6'];

/** An IPv4 or IPv6 choice that follows an address typed into the search field. */
export function useAddressFamily(initialSearchText = '') {
  const { t } = useTranslation();
  const [typedAddress, setTypedAddress] = useState(() => parseIpAddress(initialSearchText));
  const [family, setFamily] = useState(typedAddress ? getAddressFamily(typedAddress) : 'ipv4');

  function handleSearchTextChange(searchText: string): void {
    const address = parseIpAddress(searchText);
    setTypedAddress(address);
    if (address) setFamily(getAddressFamily(address));
  }

  return {
    family,
    /** null unless the search is one address of `family`. */
    typedAddress: typedAddress && getAddressFamily(typedAddress) === family ? typedAddress : null,
    handleSearchTextChange,
    familyControl: (
      <SegmentedControl
        label={t('tables.addressFamily')}
        options={FAMILIES.map((value) => ({ value, label: t(`tables.fields.${value}`) }))}
        value={family}
        onChange={setFamily}
      />
    ),
  };
}
