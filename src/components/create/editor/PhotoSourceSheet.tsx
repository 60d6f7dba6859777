import { requestCameraPermissionsAsync } from 'expo-image-picker';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MediaSlot } from '@/authoring/mediaEdits';
import { ListRow, Sheet, showToast } from '@/design-system';
import { useRuntime } from '@/hooks/useRuntime';

import { pickLibraryPhotos, takePhoto } from './pickers';

type PhotoSourceSheetProps = {
  title: string;
  draftId: string;
  slot: MediaSlot;
  maxCount: number;
  onClose: () => void;
};

export function PhotoSourceSheet({
  title,
  draftId,
  slot,
  maxCount,
  onClose,
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { authoring, services } = useRuntime();

  async function importFromCamera(): Promise<void> {
    onClose();
    const { granted } = await requestCameraPermissionsAsync();
    if (granted) return authoring.importer.importIntoSlot(draftId, slot, await takePhoto());
    showToast(t('photos.cameraDenied'), {
      tone: 'info',
      action: { label: t('common:openSettings'), onPress: services.device.openSettings },
    });
  }

  async function importFromLibrary(): Promise<void> {
    onClose();
    await authoring.importer.importIntoSlot(draftId, slot, await pickLibraryPhotos(maxCount));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow icon="camera" label={t('photos.take')} onPress={importFromCamera} />
      <ListRow icon="image" label={t('photos.choose')} onPress={importFromLibrary} />
    </Sheet>
  );
}
