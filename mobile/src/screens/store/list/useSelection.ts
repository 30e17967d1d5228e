import { useCallback, useState } from 'react';

type Selection = {
  /** Null while nothing is being selected. */
  selectedIds: string[] | null;
  setSelectedIds: (ids: string[] | null) => void;
  toggleId: (id: string) => void;
};

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const toggleId = useCallback((id: string) => {
    setSelectedIds((ids) =>
      ids?.includes(id) ? ids.filter((otherId) => otherId !== id) : [...(ids ?? []), id],
    );
  }, []);
  return { selectedIds, setSelectedIds, toggleId };
}
