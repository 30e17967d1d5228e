import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { FormSection } from '../../components/forms';
import { Text } from '../../components/ui';

type LegalSectionProps = { icon: LucideIcon; title: string; paragraphs: string[] };

export function LegalSection({ icon, title, paragraphs }: LegalSectionProps): ReactElement {
  return (
    <FormSection icon={icon} title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="secondary" selectable>
          {paragraph}
        </Text>
      ))}
    </FormSection>
  );
}
