import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from './types';

/** With a `maximumDate` and no `minimumDate`, Android's picker rejects every date before 1970. */
const DEFAULT_MINIMUM_DATE = new Date(1900, 0, 1);

export function DateTimePicker({
  minimumDate = DEFAULT_MINIMUM_DATE,
  ...props
}: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <DateTimePickerModal
      {...props}
      minimumDate={minimumDate}
      is24Hour
      // On iOS the locale decides the clock format; en-GB has the 24-hour clock that the app shows.
      locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
      confirmTextIOS={t('shell.picker.confirm')}
      cancelTextIOS={t('shell.picker.cancel')}
    />
  );
}
