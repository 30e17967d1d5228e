import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from './types';

export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <DateTimePickerModal
      {...props}
      is24Hour
      // On iOS the locale decides the clock format; en-GB has the 24-hour clock that the app shows.
      locale={i18n.language === 'fr' ? 'fr-FR' : 'en-GB'}
      confirmTextIOS={t('shell.picker.confirm')}
      cancelTextIOS={t('shell.picker.cancel')}
    />
  );
}
