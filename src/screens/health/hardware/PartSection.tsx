import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { HStack } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { TileGrid } from '../../../components/TileGrid';
import { useIsNarrowLayout } from '../../../components/useIsNarrowLayout';
import type { HardwarePart, PartKind } from './hardwareParts';
import { PartRow, PartTile, SensorRow } from './partViews';

const INITIAL_PART_COUNT = 6;
/** The section is not virtualised, so a chassis's sensors and processes are mounted a page at a time. */
const PAGE_PART_COUNT = 24;
/** A longer name, as in a stack, would wrap inside a tile. */
const MAX_TILE_NAME_LENGTH = 15;

interface PartSectionProps {
  kind: PartKind;
  parts: readonly HardwarePart[];
  onSelect: (part: HardwarePart) => void;
}

export function PartSection({ kind, parts, onSelect }: PartSectionProps) {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const [visibleCount, setVisibleCount] = useState(INITIAL_PART_COUNT);
  const nextPageCount = Math.min(PAGE_PART_COUNT, parts.length - visibleCount);
  const hasTiles =
    (kind === 'powerSupplies' || kind === 'fans') &&
    !isNarrowLayout &&
    parts.every(({ name }) => name.length <= MAX_TILE_NAME_LENGTH);

  function renderParts(PartView: typeof PartRow) {
    return parts
      .slice(0, visibleCount)
      .map((part) => <PartView key={part.id} part={part} onPress={() => onSelect(part)} />);
  }

  return (
    <Section
      title={t(`hardware.sections.${kind}`)}
      footnote={parts.length === 0 ? t('hardware.notReported') : undefined}
    >
      {hasTiles ? (
        <TileGrid columnCount={2}>{renderParts(PartTile)}</TileGrid>
      ) : (
        <RowGroup>{renderParts(kind === 'temperatures' ? SensorRow : PartRow)}</RowGroup>
      )}
      {nextPageCount > 0 && (
        <HStack justify="center">
          <TextLink
            label={t('hardware.showMore', { count: nextPageCount })}
            onPress={() => setVisibleCount(visibleCount + PAGE_PART_COUNT)}
          />
        </HStack>
      )}
    </Section>
  );
}
