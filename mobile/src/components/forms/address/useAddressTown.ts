import { useTownSuggestions, type TownSuggestion } from '../../../hooks/queries/towns';

import { isCompletePostalCode, type AddressValue } from './addressSchema';

type AddressTown = {
  /** The town that the postal code and town fields designate together. */
  town: TownSuggestion | undefined;
  /** The towns of a complete postal code, else those that complete the typed town or code. */
  suggestions: TownSuggestion[];
  isCodeUnknown: boolean;
};

export function useAddressTown({
  postalCode,
  town: name,
}: Pick<AddressValue, 'postalCode' | 'town'>): AddressTown {
  const isCodeComplete = isCompletePostalCode(postalCode);
  const { data } = useTownSuggestions(isCodeComplete ? postalCode : name || postalCode);
  const suggestions = data ?? [];
  return {
    town: suggestions.find(
      (town) =>
        town.postalCode === postalCode && town.name.toLowerCase() === name.trim().toLowerCase(),
    ),
    suggestions,
    isCodeUnknown: isCodeComplete && data?.length === 0,
  };
}
