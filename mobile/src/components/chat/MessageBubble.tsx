import type { ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import { Text } from '../ui';

import { MessagePhoto } from './MessagePhoto';

const PHOTO_BUBBLE_WIDTH = 240;

type MessageBubbleProps = {
  isOutgoing: boolean;
  isFailed?: boolean;
  text: string;
  photoSource?: ImageSource;
  caption: string;
};

export function MessageBubble({
  isOutgoing,
  isFailed = false,
  text,
  photoSource,
  caption,
}: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const tone = isOutgoing && !isFailed ? 'onPrimary' : 'default';
  return (
    <View
      style={[
        styles.bubble,
        isOutgoing ? styles.outgoing : styles.incoming,
        isFailed && styles.failed,
        photoSource && styles.withPhoto,
      ]}
    >
      {photoSource && <MessagePhoto source={photoSource} />}
      <View style={styles.texts}>
        {text ? (
          <Text selectable tone={tone}>
            {text}
          </Text>
        ) : null}
        <Text
          variant="caption"
          tone={isFailed ? 'error' : tone}
          align={isOutgoing ? 'right' : 'left'}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  bubble: { maxWidth: '80%', padding: spacing.xs, borderRadius: radius.card },
  outgoing: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary.solid,
  },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.muted,
  },
  failed: { backgroundColor: colors.error.tint },
  withPhoto: { width: PHOTO_BUBBLE_WIDTH },
  texts: { gap: 2, paddingHorizontal: spacing.sm, paddingVertical: 6 },
}));
