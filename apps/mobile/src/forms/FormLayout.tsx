import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { confirmAction } from '@/components/ActionSheet';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { IconLabel } from '@/components/IconLabel';
import { OfflineBar } from '@/components/OfflineBar';
import { Screen } from '@/components/Screen';
import { Row } from '@/components/Stack';
import { sizes } from '@/theme/tokens';

import { ErrorText } from './FieldFrame';
import { FormScrollView } from './FormScrollView';
import { KeyboardClearanceContext } from './keyboardClearance';
import type { FormStatus } from './useApiForm';

/** Pixels under the focused field for its hint or error. */
const FIELD_CLEARANCE = 48;

interface FormLayoutProps {
  title: string;
  status: FormStatus;
  submitLabel: string;
  /** A button beside the submit button, such as "Save draft". */
  secondaryAction?: ReactNode;
  children: ReactNode;
}

/** A form screen whose focused field and submit button stay clear of the keyboard. */
export function FormLayout({
  title,
  status,
  submitLabel,
  secondaryAction,
  children,
}: FormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const draftState = useStore(status.draftStore);
  const [footerHeight, setFooterHeight] = useState(0);
  const [extraClearance, setExtraClearance] = useState(0);

  function confirmDiscard(): void {
    confirmAction({
      title: t('form.discardDraftTitle'),
      message: t('form.discardDraftMessage'),
      confirmLabel: t('form.discardDraft'),
      onConfirm: status.discardDraft,
    });
  }

  return (
    <Screen
      title={title}
      backIcon="close"
      actions={
        draftState !== 'none' && (
          <Row paddingRight={12} flexShrink={1}>
            <IconLabel icon="check" label={t('form.draftSaved')} />
          </Row>
        )
      }
    >
      <OfflineBar />
      <FormScrollView
        failureCount={status.failureCount}
        bottomOffset={footerHeight + FIELD_CLEARANCE + extraClearance}
        contentStyle={{
          padding: sizes.pageGutter,
          paddingBottom: footerHeight + sizes.pageGutter,
          gap: 18,
        }}
      >
        {draftState === 'restored' && (
          <Banner
            tone="question"
            icon="history"
            message={t('form.draftRestored')}
            action={{ label: t('form.discardDraft'), onPress: confirmDiscard }}
          />
        )}
        <KeyboardClearanceContext value={setExtraClearance}>{children}</KeyboardClearanceContext>
      </FormScrollView>
      <Footer onHeightChange={setFooterHeight}>
        {status.errorMessage ? <ErrorText message={status.errorMessage} /> : null}
        <Row gap={8} flexWrap="wrap">
          {secondaryAction}
          <Button
            label={submitLabel}
            onPress={status.submit}
            isLoading={status.isSubmitting}
            flexGrow={1}
          />
        </Row>
      </Footer>
    </Screen>
  );
}
