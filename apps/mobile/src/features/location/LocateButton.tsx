import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services';
import type { Coordinates } from '@/services/map';

export function LocateButton({ onLocated }: { onLocated(position: Coordinates): void }): ReactNode {
  const { t } = useTranslation('map');
  const { locator } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  async function locateDevice(): Promise<void> {
    setIsLocating(true);
    const position = await locator
      .locateDevice({ mayPrompt: true })
      .finally(() => setIsLocating(false));
    if (typeof position === 'string') {
      showToast(t(`location.${position}.toast`), 'map-marker-off-outline');
    } else {
      onLocated(position);
    }
  }

  return (
    <IconButton
      isFloating
      icon={isLocating ? 'crosshairs' : 'crosshairs-gps'}
      label={t('myLocation')}
      disabled={isLocating}
      aria-busy={isLocating}
      onPress={() => void locateDevice()}
    />
  );
}
