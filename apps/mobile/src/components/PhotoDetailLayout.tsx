import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';

import { RefreshErrorBanner } from './ErrorState';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { OfflineBar } from './OfflineBar';
import { RecordLoader } from './RecordLoader';
import { FocusedStatusBar } from './Screen';
import { ScrollPage } from './ScrollPage';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** Roughly where the photo has passed under the top bar on the smallest phone. */
const SOLID_BAR_SCROLL_OFFSET = 140;

interface TopBarProps {
  title: string;
  isFloating: boolean;
  children: ReactNode;
}

function TopBar({ title, isFloating, children }: TopBarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Column
      position="absolute"
      top={0}
      left={0}
      right={0}
      zIndex={1}
      backgroundColor={isFloating ? 'transparent' : 'pageBackground'}
      pointerEvents={isFloating ? 'box-none' : 'auto'}
    >
      {/* Keeps the status bar legible over any photo. */}
      <Column height={insets.top} backgroundColor="pageBackground" opacity={0.6} />
      <Row minHeight={sizes.headerHeight} paddingHorizontal={8} pointerEvents="box-none">
        <IconButton
          icon="arrow-left"
          label={t('actions.back')}
          isFloating={isFloating}
          onPress={navigateBack}
        />
        <Column flex={1} marginLeft={4} pointerEvents="none">
          {!isFloating && (
            <Text variant="cardTitle" numberOfLines={1}>
              {title}
            </Text>
          )}
        </Column>
        {children}
      </Row>
    </Column>
  );
}

interface PhotoDetailLayoutProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  renderHero(data: Data): ReactNode;
  renderActions(data: Data, isFloating: boolean): ReactNode;
  renderFooter(data: Data): ReactNode;
  children(data: Data): ReactNode;
}

/** `DetailLayout` with the photo at the top edge. Its buttons float until the page scrolls. */
export function PhotoDetailLayout<Data>({
  title,
  query,
  renderHero,
  renderActions,
  renderFooter,
  children,
}: PhotoDetailLayoutProps<Data>): ReactNode {
  const [isFloating, setIsFloating] = useState(true);
  return (
    <RecordLoader title={title} query={query} skeletonShape="photoTop">
      {(data) => (
        <Column flex={1} backgroundColor="pageBackground">
          <FocusedStatusBar />
          <TopBar title={title} isFloating={isFloating}>
            {renderActions(data, isFloating)}
          </TopBar>
          <ScrollPage
            hero={
              <>
                {renderHero(data)}
                <OfflineBar updatedAt={query.dataUpdatedAt} />
              </>
            }
            onRefresh={query.refetch}
            onScroll={(offset) => setIsFloating(offset < SOLID_BAR_SCROLL_OFFSET)}
          >
            <RefreshErrorBanner query={query} />
            {children(data)}
          </ScrollPage>
          <Footer>{renderFooter(data)}</Footer>
        </Column>
      )}
    </RecordLoader>
  );
}
