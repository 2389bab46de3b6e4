import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import type { Option } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { Column } from '@/components/Stack';
import { fontFamilies, fontSizes, sizes } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps, getFieldError } from './FieldFrame';

interface PickerFieldProps<Value> extends FieldProps<Value> {
  options: Option<NoInfer<Value>>[];
}

/** The platform's picker: a dialog on Android and a wheel in a sheet on iOS. `''` is no choice yet. */
export function PickerField<Value extends string>({
  options,
  ...props
}: PickerFieldProps<Value>): ReactNode {
  const { field, label } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const pickerRef = useRef<Picker<Value>>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.state.value);
  const closeSheet = (): void => setIsSheetOpen(false);
  const textStyle = {
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.price,
  };

  const picker = (
    <Picker
      ref={pickerRef}
      testID={`picker-${label}`}
      prompt={label}
      selectedValue={field.state.value}
      onValueChange={(value) => field.handleChange(value)}
      style={[textStyle, { minHeight: sizes.buttonHeight, backgroundColor: colors.cardBackground }]}
      itemStyle={textStyle}
    >
      {!selectedOption && <Picker.Item label={t('form.choose')} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );

  return (
    <FieldFrame {...props}>
      <FieldButton
        label={label}
        text={selectedOption?.label}
        icon="chevron-down"
        isInvalid={Boolean(getFieldError(field))}
        onPress={() =>
          Platform.OS === 'android' ? pickerRef.current?.focus() : setIsSheetOpen(true)
        }
      />
      {Platform.OS === 'android' ? (
        // Only the dialog is used, so that the closed field matches the other fields.
        <Column
          position="absolute"
          width={1}
          height={1}
          opacity={0}
          pointerEvents="none"
          aria-hidden
        >
          {picker}
        </Column>
      ) : (
        <Sheet
          isOpen={isSheetOpen}
          title={label}
          onClose={closeSheet}
          footer={<Button label={t('actions.done')} onPress={closeSheet} />}
        >
          {picker}
        </Sheet>
      )}
    </FieldFrame>
  );
}
