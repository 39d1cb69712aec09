import { useLingui } from '@lingui/react/macro';
import type { Food } from '@snackbox/core/foods/foods';
import type { Picture } from '@snackbox/core/records/snack';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { REJECTION_MESSAGES } from '../../../locales/rejection-messages';
import { PicturePlaceholder, SnackPicture } from '../../../pictures/snack-picture';
import { Button } from '../../../ui/button';
import { Card, Row, Stack } from '../../../ui/layout';
import { Overlay } from '../../../ui/overlay';
import { PageHeader } from '../../../ui/page';
import { Banner, ErrorMessage } from '../../../ui/status';
import { FoodGrid } from './food-grid';
import { usePhotoPicker } from './use-photo-picker';

const PREVIEW_SIZE = 124;

interface PictureFieldProps {
  readonly picture: Picture | null;
  readonly isMissing: boolean;
  readonly onPickFood: (food: Food) => void;
  readonly onPickPhoto: (hash: string) => void;
}

export function PictureField({
  picture,
  isMissing,
  onPickFood,
  onPickPhoto,
}: PictureFieldProps): ReactNode {
  const { t } = useLingui();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const { pickPhoto, isCameraDenied, error } = usePhotoPicker(onPickPhoto, picture !== null);
  const errorMessages = {
    unreadable: t`That file isn't a picture that this device can open. Try another photo.`,
    'storage-failed': t(REJECTION_MESSAGES['storage-failed']),
  };

  function closeGrid(): void {
    setIsGridOpen(false);
  }

  function pickFood(food: Food): void {
    onPickFood(food);
    closeGrid();
  }

  return (
    <Stack gap="sm">
      <Row gap="md" wraps isCentered>
        <Card isCentered style={styles.preview}>
          {picture ? (
            <SnackPicture picture={picture} size={PREVIEW_SIZE} />
          ) : (
            <PicturePlaceholder size={PREVIEW_SIZE} />
          )}
        </Card>
        <Stack gap="sm" style={styles.buttons}>
          <Button label={t`Choose picture`} icon={LayoutGrid} onPress={() => setIsGridOpen(true)} />
          <Button label={t`Choose photo`} icon={Images} onPress={() => pickPhoto('library')} />
          {!isCameraDenied && (
            <Button label={t`Take photo`} icon={Camera} onPress={() => pickPhoto('camera')} />
          )}
        </Stack>
      </Row>
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon={CameraOff}
          text={t`Snackbox may not use the camera. To allow it, open the device's settings, choose Snackbox and switch on Camera.`}
        />
      )}
      {error && <ErrorMessage message={errorMessages[error]} />}
      {isMissing && (
        <ErrorMessage message={t`Choose a picture, so that your child can recognise the snack.`} />
      )}
      {isGridOpen && (
        <Overlay label={t`Choose picture`} onClose={closeGrid}>
          <PageHeader title={t`Choose picture`} onBack={closeGrid} />
          <FoodGrid getTileState={() => 'plain'} onPress={pickFood} />
        </Overlay>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  preview: { width: 148, height: 160 },
  buttons: { flexGrow: 1, maxWidth: '100%' },
});
