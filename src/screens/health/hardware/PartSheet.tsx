import { KeyValueRow } from '../../../components/KeyValueRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import type { HardwarePart } from './hardwareParts';
import { PartMeter } from './PartMeter';
import { PartStatusPill } from './partViews';

/** Closed without a `part`. */
export function PartSheet({ part, onClose }: { part: HardwarePart | undefined; onClose: () => void }) {
  if (!part) return <Sheet isOpen={false} title="" onClose={onClose} />;
  return (
    <Sheet
      isOpen
      title={part.name}
      accessory={part.status && <PartStatusPill status={part.status} />}
      onClose={onClose}
    >
      <PartMeter part={part} />
      <RowGroup>
        {part.fields.map((field) => (
          <KeyValueRow key={field.label} {...field} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
