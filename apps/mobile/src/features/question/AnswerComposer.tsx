import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';

import { createAnswer } from '@/api/generated';
import { vAnswerInput } from '@/api/generated/valibot.gen';
import { Icon } from '@/components/Icon';
import { Input } from '@/components/Input';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ErrorText, type FormField, getFieldError } from '@/forms/FieldFrame';
import { formatCounter } from '@/forms/TextField';
import { type FormStatus, useApiForm } from '@/forms/useApiForm';
import { getMaxLength } from '@/forms/validation';
import { sizes } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { storeAnswer } from './threadCache';

/** Leaves part of the thread in view above the keyboard. */
const MAX_INPUT_HEIGHT = 140;

function SendButton({ status, isEmpty }: { status: FormStatus; isEmpty: boolean }): ReactNode {
  const { t } = useTranslation('question');
  const colors = useColors();
  return (
    <Touchable
      label={t('composer.send')}
      onPress={status.submit}
      disabled={isEmpty || status.isSubmitting}
      aria-busy={status.isSubmitting}
      width={sizes.minTouchTarget}
      height={sizes.minTouchTarget}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      backgroundColor={isEmpty ? 'insetBackground' : 'primaryFill'}
    >
      {status.isSubmitting ? (
        <ActivityIndicator color={colors.onFill} />
      ) : (
        <Icon name="send" color={isEmpty ? 'textMuted' : 'onFill'} />
      )}
    </Touchable>
  );
}

function ComposerField({
  field,
  status,
}: {
  field: FormField<string>;
  status: FormStatus;
}): ReactNode {
  const { t } = useTranslation('question');
  const text = field.state.value;
  const errorMessage = getFieldError(field) ?? status.errorMessage;
  const counter = formatCounter(text, getMaxLength(vAnswerInput.entries.body));
  return (
    <>
      {errorMessage ? <ErrorText message={errorMessage} /> : null}
      <Row gap={8} alignItems="flex-end">
        <Column flex={1} gap={4}>
          {counter ? (
            <Text variant="caption" color="textMuted" textAlign="right">
              {counter}
            </Text>
          ) : null}
          <Input
            isPill
            multiline
            label={t('composer.label')}
            placeholder={t('composer.placeholder')}
            value={text}
            onChangeText={(newText) => field.handleChange(newText)}
            // The field is cleared on success, which would discard text typed during the request.
            readOnly={status.isSubmitting}
            style={{ maxHeight: MAX_INPUT_HEIGHT }}
          />
        </Column>
        <SendButton status={status} isEmpty={text.trim() === ''} />
      </Row>
    </>
  );
}

interface AnswerComposerProps {
  questionId: string;
  /** The caller then remounts the composer, which clears it. */
  onPosted(answerId: string): void;
}

export function AnswerComposer({ questionId, onPosted }: AnswerComposerProps): ReactNode {
  const { form, status } = useApiForm({
    draftName: `question/${questionId}/answer`,
    defaultValues: { body: '' },
    schema: vAnswerInput,
    sendRequest: (body, headers) => createAnswer({ path: { id: questionId }, body, headers }),
    onSuccess: ({ data: answer }) => {
      storeAnswer(answer, { isNew: true });
      Keyboard.dismiss();
      onPosted(answer.id);
    },
  });
  return (
    <form.Field name="body">
      {(field) => <ComposerField field={field} status={status} />}
    </form.Field>
  );
}
