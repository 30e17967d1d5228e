import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedFile } from '../../adapters/types';
import { createStyles } from '../../context/ThemeContext';
import { useDiscardGuard } from '../forms';
import { IconButton, Text } from '../ui';

import { MessageInput } from './MessageInput';
import { PhotoSourcePanel } from './PhotoSourcePanel';

type ComposerProps = {
  /** Opens the photo panel with this text, until the user closes it or picks a photo. */
  photoPrompt?: string;
  hasUnsentMessages: boolean;
  onSubmit: (draft: { text: string; photo: PickedFile | null }) => void;
};

export function Composer({
  photoPrompt,
  hasUnsentMessages,
  onSubmit,
}: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState<PickedFile | null>(null);
  const [panelChoice, setPanelChoice] = useState<'open' | 'closed' | null>(null);

  const isPanelOpen = panelChoice ? panelChoice === 'open' : Boolean(photoPrompt);
  const hasDraft = text.trim() !== '' || photo !== null;
  useDiscardGuard(hasDraft || hasUnsentMessages);

  function attachPhoto(pickedPhoto: PickedFile): void {
    setPhoto(pickedPhoto);
    setPanelChoice('closed');
  }

  function closeOpenPanel(): void {
    if (isPanelOpen) setPanelChoice('closed');
  }

  function submitDraft(): void {
    onSubmit({ text: text.trim(), photo });
    setText('');
    setPhoto(null);
  }

  return (
    <>
      {isPanelOpen && <PhotoSourcePanel prompt={photoPrompt} onPick={attachPhoto} />}
      {photo && (
        <View style={styles.attachment}>
          <Image
            source={photo.uri}
            accessibilityLabel={t('help.photo.label')}
            cachePolicy="memory"
            style={styles.thumbnail}
          />
          <Text variant="small" tone="secondary" style={styles.attachmentText}>
            {t('help.photo.attached')}
          </Text>
          <IconButton
            icon={X}
            label={t('help.photo.remove')}
            variant="neutral"
            onPress={() => setPhoto(null)}
          />
        </View>
      )}
      <View style={styles.row}>
        <IconButton
          icon={isPanelOpen ? X : Camera}
          label={t('help.photo.add')}
          aria-expanded={isPanelOpen}
          variant="tinted"
          onPress={() => setPanelChoice(isPanelOpen ? 'closed' : 'open')}
        />
        <MessageInput value={text} onChangeText={setText} onFocus={closeOpenPanel} />
        <IconButton
          icon={Send}
          label={t('help.composer.send')}
          variant="filled"
          disabled={!hasDraft}
          onPress={submitDraft}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radius.tile, backgroundColor: colors.inset },
  attachmentText: { flex: 1 },
}));
