import type { Inventory } from '../../../model/hardware';
import { parseRows, readBodyTable, readLabel } from '../nxosValues';

export function parseInventory(body: unknown): Inventory {
  const modules = parseRows(readBodyTable(body, 'inv'), (row) => {
    const name = readLabel(row.name);
    if (!name) return null;
    return {
      name,
      description: readLabel(row.desc),
      model: readLabel(row.productid),
      serial: readLabel(row.serialnum),
    };
  });
  return { modules, stackMembers: [] };
}
