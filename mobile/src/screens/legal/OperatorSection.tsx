import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSection } from '../../components/forms';
import { Notice, Skeleton, SkeletonGroup, Text } from '../../components/ui';
import { useOperator } from '../../hooks/queries/account';

export function OperatorSection(): ReactElement {
  const { t } = useTranslation();
  const { data: operator, error, refetch } = useOperator();
  return (
    <FormSection icon={Building} title={t('legal.operator')}>
      {operator && (
        <View>
          <Text variant="bodyStrong" selectable>
            {operator.name}
          </Text>
          <Text tone="secondary" selectable>
            {operator.address}
          </Text>
          <Text tone="secondary" selectable>
            {operator.email}
          </Text>
        </View>
      )}
      {!operator && error && (
        <Notice
          tone="warning"
          message={error.message}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {!operator && !error && (
        <SkeletonGroup>
          <Skeleton height={67} />
        </SkeletonGroup>
      )}
    </FormSection>
  );
}
