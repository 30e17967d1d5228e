import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoSource, PickedFile } from '../../adapters/types';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { usePermission } from '../../hooks/usePermission';
import { Button, Notice } from '../ui';

type PhotoSourcePanelProps = { prompt?: string; onPick: (photo: PickedFile) => void };

/** Inline, not a sheet: iOS cannot present the system picker while a modal is closing. */
export function PhotoSourcePanel({ prompt, onPick }: PhotoSourcePanelProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { camera, linking, pickers } = useDevice();
  const permission = usePermission(camera);
  const [wasCameraRefused, setWasCameraRefused] = useState(false);

  async function pickPhoto(source: PhotoSource): Promise<void> {
    try {
      const photo = await pickers.pickPhoto(source);
      if (photo) onPick(photo);
    } catch {
      toast.showError(t('help.photo.pickFailed'));
    }
  }

  async function takePhoto(): Promise<void> {
    const state = permission.state === 'blocked' ? 'blocked' : await permission.request();
    setWasCameraRefused(state !== 'granted');
    if (state === 'granted') await pickPhoto('camera');
  }

  return (
    <View style={styles.panel}>
      {wasCameraRefused && permission.state !== 'granted' ? (
        <Notice
          tone="warning"
          message={t('help.photo.cameraRefused')}
          action={{
            label: t('help.photo.openSettings'),
            onPress: () => void linking.openSettings(),
          }}
        />
      ) : (
        prompt && <Notice icon={Camera} message={prompt} />
      )}
      <View style={styles.buttons}>
        <Button
          compact
          variant="secondary"
          icon={Camera}
          label={t('help.photo.camera')}
          onPress={() => void takePhoto()}
          style={styles.button}
        />
        <Button
          compact
          variant="secondary"
          icon={Images}
          label={t('help.photo.library')}
          onPress={() => void pickPhoto('library')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, marginBottom: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
