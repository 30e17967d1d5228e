import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection } from '../../../components/forms';

import { WindowField } from './WindowField';
import type { OrderForm } from './useOrderForm';

type WindowSectionProps = { control: OrderForm['control']; timeZone: string };

export const WindowSection = memo(function WindowSection({
  control,
  timeZone,
}: WindowSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection
      icon={Clock}
      title={t('store.form.windowSection')}
      description={t('store.form.windowDescription')}
    >
      <WindowField control={control} timeZone={timeZone} />
    </FormSection>
  );
});
