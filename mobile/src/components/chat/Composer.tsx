import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { PickedFile } from '../../adapters/types';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { fontFamilies, MAX_FONT_SCALE } from '../../constants/typography';
import { createStyles, useTheme } from '../../context/ThemeContext';
import { useDiscardGuard } from '../forms';
import { IconButton, Text } from '../ui';

import { PhotoSourcePanel } from './PhotoSourcePanel';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_VISIBLE_LINE_COUNT = 4;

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
  const { colors } = useTheme();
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
        <TextInput
          multiline
          aria-label={t('help.composer.placeholder')}
          placeholder={t('help.composer.placeholder')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          maxLength={MAX_MESSAGE_LENGTH}
          numberOfLines={text ? MAX_VISIBLE_LINE_COUNT : 1}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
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
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: MIN_TARGET_SIZE / 2,
    backgroundColor: colors.neutral.tint,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    lineHeight: 22,
  },
  attachment: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 64, height: 64, borderRadius: radius.tile, backgroundColor: colors.inset },
  attachmentText: { flex: 1 },
}));
