import type { GetProps } from '@tamagui/core';
import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { useServices } from '@/services';
import { useSessionStore } from '@/session/store';
import type { Tone } from '@/theme/colors';

/** The sizes that the server stores. */
const widthsBySize = { thumbnail: 320, card: 640, full: 1600 } as const;

type PhotoSize = keyof typeof widthsBySize;

/** expo-image never repeats a failed load. The attempt number changes when the connection returns. */
function useRetryOnReconnect(): [attempt: number, markFailed: () => void] {
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number>();
  useEffect(() => {
    if (failedAttempt === undefined) return;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) setAttempt(failedAttempt + 1);
    });
  }, [failedAttempt]);
  return [attempt, () => setFailedAttempt(attempt)];
}

interface ServerImageProps {
  photoKey: string;
  size: PhotoSize;
  contentFit?: ImageContentFit;
}

/** Fills its parent. The token gives access to the photos of a draft or a hidden post. */
export function ServerImage({ photoKey, size, contentFit = 'cover' }: ServerImageProps): ReactNode {
  const { apiUrl } = useServices();
  const token = useSessionStore((state) => state.session?.token);
  const [attempt, markFailed] = useRetryOnReconnect();
  return (
    <Image
      key={attempt}
      testID={`photo-${size}`}
      source={{
        uri: `${apiUrl}/v1/photos/${photoKey}?width=${widthsBySize[size]}`,
        headers: token ? { Authorization: `Bearer ${token}` } : undefined,
      }}
      recyclingKey={photoKey}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      onError={markFailed}
      style={StyleSheet.absoluteFill}
    />
  );
}

type PhotoProps = GetProps<typeof Column> & {
  photoKey: string | null | undefined;
  size: PhotoSize;
  /** With `icon`, the placeholder that shows until the photo loads, or if there is none. */
  tone?: Tone;
  icon?: IconName;
};

/** A cropped photo. `children` are drawn over it. */
export function Photo({
  photoKey,
  size,
  tone = 'news',
  icon = 'image-outline',
  children,
  ...frameProps
}: PhotoProps): ReactNode {
  return (
    <Column overflow="hidden" backgroundColor={`${tone}Tint`} {...frameProps}>
      <Column position="absolute" inset={0} alignItems="center" justifyContent="center">
        <Icon name={icon} size={size === 'thumbnail' ? 32 : 44} color={`${tone}Text`} />
      </Column>
      {/* The card size is usually cached, so it shows while the full size loads. */}
      {photoKey && size === 'full' ? <ServerImage photoKey={photoKey} size="card" /> : null}
      {photoKey ? <ServerImage photoKey={photoKey} size={size} /> : null}
      {children}
    </Column>
  );
}
