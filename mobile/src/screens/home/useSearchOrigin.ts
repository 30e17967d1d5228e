import { useEffect, useState } from 'react';

import type { PermissionState } from '../../adapters/types';
import type { Position } from '../../components/map/types';
import { useDevice } from '../../context/DeviceContext';
import type { SearchOrigin } from '../../hooks/queries/search';
import type { TownSuggestion } from '../../hooks/queries/towns';
import { useAccountPreference } from '../../hooks/useAccountPreference';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePermission } from '../../hooks/usePermission';

export type SearchOriginControl = {
  /** Undefined while it is being determined; null when the user has to choose. */
  origin: SearchOrigin | null | undefined;
  permission: PermissionState | null;
  isLocating: boolean;
  hasLocatingFailed: boolean;
  /** Asks for the permission if needed. Resolves to whether a position arrived. */
  selectPosition: () => Promise<boolean>;
  selectTown: (town: TownSuggestion) => void;
};

/** About 100 m: enough for a 10 km search, and stable while the phone does not move. */
const POSITION_DECIMALS = 3;

/** The centre of the nearby search. It is stored, so that Home can search before any GPS fix. */
export function useSearchOrigin(): SearchOriginControl {
  const { location } = useDevice();
  const { state: permission, request: requestPermission } = usePermission(location);
  const [savedOrigin, saveOrigin] = useAccountPreference<SearchOrigin>('searchOrigin');
  const [isPositionRequested, setIsPositionRequested] = useState(false);
  const followsPhone =
    permission === 'granted' &&
    savedOrigin !== undefined &&
    (savedOrigin?.kind !== 'town' || isPositionRequested);

  const positionQuery = useApiQuery({
    queryKey: ['position'],
    queryFn: async () => roundPosition(await location.getPosition()),
    enabled: followsPhone,
  });
  const position = followsPhone ? positionQuery.data : undefined;
  useEffect(() => {
    if (position) saveOrigin({ kind: 'position', ...position });
  }, [position, saveOrigin]);

  function getOrigin(): SearchOrigin | null | undefined {
    const isRefused = permission !== null && permission !== 'granted';
    if (savedOrigin === undefined || savedOrigin?.kind === 'town') return savedOrigin;
    if (isRefused) return null;
    return savedOrigin ?? (positionQuery.isFetched && !position ? null : undefined);
  }

  return {
    origin: getOrigin(),
    permission,
    isLocating: followsPhone && positionQuery.isFetching,
    hasLocatingFailed: followsPhone && positionQuery.isError,
    async selectPosition() {
      setIsPositionRequested(true);
      const isGranted = permission === 'granted' || (await requestPermission()) === 'granted';
      return isGranted && (await positionQuery.refetch()).isSuccess;
    },
    selectTown({ postalCode, name, lat, lon }) {
      setIsPositionRequested(false);
      saveOrigin({ kind: 'town', postalCode, name, lat, lon });
    },
  };
}

function roundPosition({ lat, lon }: Position): Position {
  return {
    lat: Number(lat.toFixed(POSITION_DECIMALS)),
    lon: Number(lon.toFixed(POSITION_DECIMALS)),
  };
}
