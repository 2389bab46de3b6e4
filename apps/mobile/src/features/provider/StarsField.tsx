import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FieldFrame, type FieldProps, getFieldError } from '@/forms/FieldFrame';

import { STAR_VALUES } from './rating';

export function StarsField(props: FieldProps<number | null>): ReactNode {
  const { t } = useTranslation('provider');
  const { field, label } = props;
  const selectedValue = STAR_VALUES.find((value) => value === field.state.value);
  return (
    <FieldFrame {...props}>
      <Card
        alignItems="center"
        gap={4}
        paddingVertical={14}
        borderColor={getFieldError(field) ? 'dangerText' : 'border'}
      >
        <Row role="radiogroup" aria-label={label}>
          {STAR_VALUES.map((value) => (
            <Touchable
              key={value}
              role="radio"
              aria-checked={value === selectedValue}
              label={t('rating.stars', { count: value })}
              padding={5}
              onPress={() => {
                void selectionAsync();
                field.handleChange(value);
              }}
            >
              <Icon
                name={value <= (selectedValue ?? 0) ? 'star' : 'star-outline'}
                size={42}
                color="ratingIcon"
              />
            </Touchable>
          ))}
        </Row>
        <Text weight="semibold" color={selectedValue ? 'text' : 'textMuted'}>
          {selectedValue ? t(`rating.meanings.${selectedValue}`) : t('rating.prompt')}
        </Text>
      </Card>
    </FieldFrame>
  );
}
