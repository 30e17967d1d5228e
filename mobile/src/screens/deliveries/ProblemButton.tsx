import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProblemType } from '../../components/deliveries/problemTypes';
import { Button, Sheet, Text } from '../../components/ui';
import { useToast } from '../../context/ToastContext';
import { useReportProblem } from '../../hooks/queries/deliveries';
import { useContactActions } from '../../hooks/useContactActions';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../services/apiError';

import { ProblemList } from './ProblemList';
import type { StepProps } from './types';

export function ProblemButton({ delivery }: StepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { callPhone } = useContactActions();
  const isOffline = useIsOffline();
  const report = useReportProblem(delivery.id);
  const [sheetPage, setSheetPage] = useState<'problems' | 'callFirst' | null>(null);
  const { recipient } = delivery;

  async function reportProblem(problemType: ProblemType): Promise<void> {
    setSheetPage(null);
    try {
      // Awaited, because a failed delivery unmounts this button before any callback would run.
      await report.mutateAsync(problemType);
      navigation.navigate('Chat');
    } catch (error) {
      showError(getErrorMessage(error));
    }
  }

  function selectProblem(problemType: ProblemType): void {
    if (problemType === 'recipient_absent') setSheetPage('callFirst');
    else void reportProblem(problemType);
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon={TriangleAlert}
        label={t('deliveries.problem.button')}
        loading={report.isPending}
        disabled={isOffline}
        onPress={() => setSheetPage('problems')}
      />
      <Sheet
        visible={sheetPage !== null}
        title={t(`deliveries.problem.${sheetPage === 'callFirst' ? 'callFirst.title' : 'title'}`)}
        onClose={() => setSheetPage(null)}
      >
        {sheetPage === 'problems' ? (
          <ProblemList isCollected={delivery.status === 'collected'} onSelect={selectProblem} />
        ) : (
          <>
            <Text tone="secondary">{t('deliveries.problem.callFirst.message')}</Text>
            {recipient && (
              <Button
                icon={Phone}
                label={t('deliveries.problem.callFirst.call', { name: recipient.firstName })}
                onPress={() => callPhone(recipient.phone)}
              />
            )}
            <Button
              variant="dangerText"
              label={t('deliveries.problem.callFirst.report')}
              onPress={() => void reportProblem('recipient_absent')}
            />
          </>
        )}
      </Sheet>
    </>
  );
}
