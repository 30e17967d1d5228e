import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Pill, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import {
  type AgentThread,
  useThreadAssignment,
  useThreadResolution,
} from '../../hooks/queries/agent';
import { useIsOffline } from '../../hooks/useIsOffline';

type ThreadToolbarProps = {
  thread: AgentThread;
  /** The latest message on screen. Resolving fails if the server has a later one. */
  lastMessageId: string;
};

export function ThreadToolbar({ thread, lastMessageId }: ThreadToolbarProps): ReactElement {
  const { t } = useTranslation();
  const agent = useUser();
  const toast = useToast();
  const isOffline = useIsOffline();
  const assignment = useThreadAssignment(thread.id);
  const resolution = useThreadResolution(thread.id);
  const { assignee } = thread;
  const assignmentAction = assignee?.id === agent.id ? 'unassign' : 'assign';
  const callbacks = { onError: (error: Error) => toast.showError(error.message) };

  if (thread.status === 'resolved') {
    return (
      <View style={[styles.toolbar, styles.resolved]}>
        <Pill tone="success" icon={Check} label={t('agent.thread.resolved')} />
        <Text variant="small" tone="secondary" style={styles.hint}>
          {t('agent.thread.reopenHint')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.toolbar}>
      <Text variant="small" tone="secondary" style={styles.assignee}>
        {assignee
          ? t('agent.thread.assignedTo', { name: assignee.firstName })
          : t('agent.thread.unassigned')}
      </Text>
      <View style={styles.buttons}>
        <Button
          compact
          variant="text"
          label={t(`agent.thread.${assignmentAction}`)}
          loading={assignment.isPending}
          disabled={isOffline}
          onPress={() => assignment.mutate(assignmentAction, callbacks)}
        />
        <Button
          compact
          variant="secondary"
          label={t('agent.thread.resolve')}
          loading={resolution.isPending}
          disabled={isOffline}
          onPress={() => resolution.mutate({ lastMessageId }, callbacks)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  resolved: { gap: spacing.md, paddingVertical: spacing.md },
  hint: { flex: 1 },
  assignee: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
