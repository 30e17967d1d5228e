import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame, Input } from '../../components/forms';
import { MAX_TOWN_LENGTH } from '../../components/forms/address/addressSchema';
import { Card, EmptyState, ListRow, RowGroup, SkeletonList } from '../../components/ui';
import { SEARCH_RADIUS_KM } from '../../hooks/queries/search';
import { useTownSuggestions } from '../../hooks/queries/towns';
import { getErrorMessage } from '../../services/apiError';

import type { SearchOriginControl } from './useSearchOrigin';

function getLocationState({ permission, hasLocatingFailed }: SearchOriginControl) {
  if (hasLocatingFailed) return 'unavailable';
  return permission === 'denied' || permission === 'blocked' ? 'denied' : 'ask';
}

/** Explains the location permission, and offers a postal code or town instead. */
export function OriginPicker({ control }: { control: SearchOriginControl }): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const suggestions = useTownSuggestions(text);
  const towns = suggestions.data ?? [];
  const state = getLocationState(control);

  function getSearchError(): string | undefined {
    if (suggestions.error) return getErrorMessage(suggestions.error);
    return suggestions.data?.length === 0 ? t('home.origin.noTown') : undefined;
  }

  return (
    <>
      {/* Hidden while typing, to leave the space above the keyboard to the suggestions. */}
      {text === '' && (
        <EmptyState
          compact
          icon={state === 'ask' ? MapPinned : MapPinOff}
          tone={state === 'ask' ? 'primary' : 'warning'}
          title={t(`home.origin.${state}.title`)}
          message={t(`home.origin.${state}.message`, { radius: SEARCH_RADIUS_KM })}
          action={{
            icon: LocateFixed,
            label: t(
              control.permission === 'blocked'
                ? 'home.origin.openSettings'
                : 'home.origin.usePosition',
            ),
            loading: control.isLocating,
            onPress: control.selectPosition,
          }}
        />
      )}
      <Card>
        <FieldFrame label={t('home.origin.townLabel')} error={getSearchError()}>
          <Input
            aria-label={t('home.origin.townLabel')}
            icon={Search}
            placeholder={t('home.origin.townPlaceholder')}
            value={text}
            onChangeText={setText}
            onSubmitEditing={() => towns[0] && control.selectTown(towns[0])}
            maxLength={MAX_TOWN_LENGTH}
            autoComplete="postal-code"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </FieldFrame>
      </Card>
      {suggestions.isLoading && <SkeletonList variant="row" count={2} />}
      {towns.length > 0 && (
        <RowGroup>
          {towns.map((town) => (
            <ListRow
              key={`${town.postalCode} ${town.name}`}
              icon={MapPin}
              title={`${town.postalCode} ${town.name}`}
              onPress={() => control.selectTown(town)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
