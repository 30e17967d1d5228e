import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSection, TextField } from '../../../components/forms';
import { MAX_NOTE_LENGTH } from '../orderLimits';

import type { OrderForm } from './useOrderForm';

type NotesSectionProps = { control: OrderForm['control'] };

export const NotesSection = memo(function NotesSection({
  control,
}: NotesSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSection icon={NotebookPen} title={t('store.form.notesSection')}>
      <TextField
        control={control}
        name="retailerNotes"
        label={t('store.form.retailerNotes')}
        hint={t('store.form.retailerNotesHint')}
        optional
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
      <TextField
        control={control}
        name="accessNotes"
        label={t('store.form.accessNotes')}
        hint={t('store.form.accessNotesHint')}
        optional
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </FormSection>
  );
});
