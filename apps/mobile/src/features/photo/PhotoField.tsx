import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';

import type { MenuAction } from '@/components/ActionSheet';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { type Action, Touchable } from '@/components/Touchable';
import { FieldFrame, type FieldProps } from '@/forms/FieldFrame';
import { useServices } from '@/services';
import { sizes } from '@/theme/tokens';

import { CameraModal } from './CameraModal';
import { deleteUnusedPhotos, startImport } from './localPhotos';
import { showPermissionSheet } from './permissionSheet';
import { PhotoTile } from './PhotoTile';
import { useGalleryPicker } from './useGalleryPicker';

const COLUMN_COUNT = 4;
const TILE_GAP = 8;

function useTileSize(): number {
  const rowWidth = useWindowDimensions().width - 2 * sizes.pageGutter;
  return Math.floor((rowWidth + TILE_GAP) / COLUMN_COUNT) - TILE_GAP;
}

/** The size of a photo tile, or larger where its label needs it. */
function SourceTile({ icon, ...action }: Action & { icon: IconName }): ReactNode {
  const tileSize = useTileSize();
  return (
    <Touchable
      {...action}
      minWidth={tileSize}
      minHeight={tileSize}
      padding={6}
      alignItems="center"
      justifyContent="center"
      gap={2}
      borderRadius="control"
      backgroundColor="questionTint"
    >
      <Icon name={icon} size={26} color="questionText" />
      <Text variant="caption" weight="bold" color="questionText">
        {action.label}
      </Text>
    </Touchable>
  );
}

interface PhotoFieldProps extends FieldProps<string[]> {
  maxCount: number;
}

/** The photos of a post, cover first. Its form needs a `draftName` and `useSendWithPhotos`. */
export function PhotoField({ maxCount, ...props }: PhotoFieldProps): ReactNode {
  const { field } = props;
  const { t } = useTranslation('photo');
  const { camera, crashReporter, photoFiles } = useServices();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const tileSize = useTileSize();
  const ids = field.state.value;
  const remainingCount = maxCount - ids.length;

  function addPhotos(uris: string[]): void {
    // Some Android pickers ignore the selection limit.
    const newIds = uris.slice(0, remainingCount).map((uri) => startImport(photoFiles, uri));
    field.handleChange([...ids, ...newIds]);
  }

  const openGallery = useGalleryPicker(addPhotos);

  useEffect(
    () => () => void deleteUnusedPhotos(photoFiles).catch(crashReporter.reportError),
    [photoFiles, crashReporter],
  );

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    if (await camera.requestPermission()) {
      setIsCameraOpen(true);
    } else {
      showPermissionSheet('camera');
    }
  }

  function listMoveActions(id: string, index: number): MenuAction[] {
    const otherIds = ids.filter((other) => other !== id);
    const moves = [
      { label: t('makeCover'), icon: 'star-outline', targetIndex: 0, isEnabled: index > 0 },
      { label: t('moveEarlier'), icon: 'arrow-left', targetIndex: index - 1, isEnabled: index > 1 },
      {
        label: t('moveLater'),
        icon: 'arrow-right',
        targetIndex: index + 1,
        isEnabled: index < otherIds.length,
      },
    ] as const;
    return moves
      .filter(({ isEnabled }) => isEnabled)
      .map(({ label, icon, targetIndex }) => ({
        label,
        icon,
        onPress: () =>
          field.handleChange([
            ...otherIds.slice(0, targetIndex),
            id,
            ...otherIds.slice(targetIndex),
          ]),
      }));
  }

  return (
    <FieldFrame
      {...props}
      note={
        maxCount > 1 && ids.length > 0
          ? t('count', { number: ids.length, total: maxCount })
          : undefined
      }
      hint={ids.length > 1 ? t('reorderHint') : props.hint}
    >
      <Row flexWrap="wrap" gap={TILE_GAP}>
        {ids.map((id, index) => (
          <Column key={id} width={tileSize}>
            <PhotoTile
              id={id}
              index={index}
              isCover={index === 0 && maxCount > 1}
              moveActions={listMoveActions(id, index)}
              onRemove={() => field.handleChange(ids.filter((other) => other !== id))}
            />
          </Column>
        ))}
        {remainingCount > 0 && (
          <>
            <SourceTile
              icon="camera-outline"
              label={t('camera')}
              onPress={() => void openCamera()}
            />
            <SourceTile
              icon="image-multiple-outline"
              label={t('gallery')}
              onPress={() => openGallery(remainingCount)}
            />
          </>
        )}
      </Row>
      {isCameraOpen && (
        <CameraModal onCapture={(uri) => addPhotos([uri])} onClose={() => setIsCameraOpen(false)} />
      )}
    </FieldFrame>
  );
}

/** `PhotoField` for a post with at most one photo. */
export function ImageField({ field, ...props }: FieldProps<string | null>): ReactNode {
  const { value, meta } = field.state;
  return (
    <PhotoField
      {...props}
      maxCount={1}
      field={{
        state: { value: value ? [value] : [], meta },
        handleChange: ([id]) => field.handleChange(id ?? null),
      }}
    />
  );
}
