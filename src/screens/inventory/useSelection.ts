import { useCallback, useState } from 'react';

export function useSelection(initialIds: readonly string[] = []) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(() => new Set(initialIds));

  const setSelected = useCallback((ids: readonly string[], isSelected: boolean) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const id of ids) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }, []);

  return { selectedIds, setSelected };
}

export type Selection = ReturnType<typeof useSelection>;
