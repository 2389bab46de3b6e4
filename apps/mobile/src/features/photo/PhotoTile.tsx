import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type MenuAction, showMenu } from '@/components/ActionSheet';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { useServices } from '@/services';

import { findLocalUri, isLocalPhotoId } from './localPhotos';
import { Photo } from './Photo';
import { PhotoCaption } from './PhotoCaption';
import { buildUploadOptions, useUploadProgress } from './uploads';

interface PhotoTileProps {
  /** A server key or a local ID. */
  id: string;
  index: number;
  isCover: boolean;
  moveActions: MenuAction[];
  onRemove(): void;
}

interface TileFrameProps extends PhotoTileProps {
  statusText?: string;
  onRetry?(): void;
  children: ReactNode;
}

function TileFrame(props: TileFrameProps): ReactNode {
  const { index, isCover, moveActions, statusText, onRetry, onRemove, children } = props;
  const { t } = useTranslation('photo');
  const name = t('name', { number: index + 1 });
  const actions: MenuAction[] = [
    ...(onRetry ? [{ label: t('retryUpload'), icon: 'refresh' as const, onPress: onRetry }] : []),
    ...moveActions,
    { label: t('remove'), icon: 'trash-can-outline', isDestructive: true, onPress: onRemove },
  ];
  return (
    <Touchable
      label={[name, isCover && t('cover'), statusText].filter(Boolean).join(', ')}
      onPress={() => showMenu(name, actions)}
      aspectRatio={1}
      overflow="hidden"
      borderRadius="control"
      backgroundColor="insetBackground"
    >
      {children}
      {isCover && !statusText && <PhotoCaption text={t('cover')} left={4} bottom={4} />}
    </Touchable>
  );
}

function UploadProgress({ id }: { id: string }): ReactNode {
  const percent = useUploadProgress((progress) => Math.round((progress[id] ?? 0) * 100));
  return (
    <Column flex={1} justifyContent="flex-end" padding={8} backgroundColor="scrim">
      <Column height={6} overflow="hidden" borderRadius="pill" backgroundColor="onFill">
        <Column flex={1} width={`${percent}%`} minWidth={6} backgroundColor="ratingIcon" />
      </Column>
    </Column>
  );
}

function UploadFailure(): ReactNode {
  const { t } = useTranslation('photo');
  return (
    <Column flex={1} alignItems="center" justifyContent="center" backgroundColor="photoOverlay">
      <Icon name="cloud-alert-outline" color="onFill" />
      <Text variant="overline" color="onFill" textAlign="center">
        {t('uploadFailed')}
      </Text>
    </Column>
  );
}

/** Uploads its photo while it is mounted. */
function LocalPhotoTile(props: PhotoTileProps): ReactNode {
  const { id, onRemove } = props;
  const { t } = useTranslation('photo');
  const { photoFiles } = useServices();
  const upload = useQuery(buildUploadOptions(photoFiles, id));
  const { data: uri } = useQuery({
    queryKey: ['localPhotoUri', id],
    queryFn: () => findLocalUri(photoFiles, id),
    staleTime: 'static',
    gcTime: 0,
    meta: { persistence: 'none' },
  });
  const hasFailed = upload.isError && !upload.isFetching;

  useEffect(() => {
    if (uri === null) {
      showToast(t('unreadable'), 'alert-circle-outline');
      onRemove();
    }
  }, [uri, onRemove, t]);

  return (
    <TileFrame
      {...props}
      {...(upload.isFetching && { statusText: t('uploading') })}
      {...(hasFailed && { statusText: t('uploadFailed'), onRetry: () => void upload.refetch() })}
    >
      {uri ? (
        <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      ) : null}
      {upload.isFetching && <UploadProgress id={id} />}
      {hasFailed && <UploadFailure />}
    </TileFrame>
  );
}

/** A photo in a form. Pressing it opens its menu. */
export function PhotoTile(props: PhotoTileProps): ReactNode {
  if (isLocalPhotoId(props.id)) {
    return <LocalPhotoTile {...props} />;
  }
  return (
    <TileFrame {...props}>
      <Photo photoKey={props.id} size="thumbnail" flex={1} />
    </TileFrame>
  );
}
