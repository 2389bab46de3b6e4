import { Picker, type PickerProps } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { closeSheet, showSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import type { Option } from '@/components/Chip';
import { Column } from '@/components/Stack';
import { fontFamilies, fontSizes, sizes } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { FieldButton } from './FieldButton';
import { FieldFrame, type FieldProps, getFieldError } from './FieldFrame';

/** TalkBack skips a view whose opacity is 0. */
const OVERLAY_OPACITY = 0.01;

interface OptionPickerProps<Value> extends PickerProps<Value> {
  label: string;
  options: Option<string>[];
}

function OptionPicker<Value>({ label, options, ...props }: OptionPickerProps<Value>): ReactNode {
  return (
    <Picker testID={`picker-${label}`} prompt={label} accessibilityLabel={label} {...props}>
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}

/** Keeps its own selection, since the content of a sheet receives no new props. */
function WheelPicker<Value>(props: OptionPickerProps<Value>): ReactNode {
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(props.selectedValue);
  const textStyle = {
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: fontSizes.price,
  };
  return (
    <OptionPicker
      {...props}
      selectedValue={selectedValue}
      onValueChange={(value, index) => {
        setSelectedValue(value);
        props.onValueChange?.(value, index);
      }}
      style={[textStyle, { minHeight: sizes.buttonHeight, backgroundColor: colors.cardBackground }]}
      itemStyle={textStyle}
    />
  );
}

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
  const selectedOption = options.find((option) => option.value === field.state.value);
  const pickerProps: OptionPickerProps<Value> = {
    label,
    options: selectedOption ? options : [{ label: t('form.choose'), value: '' }, ...options],
    selectedValue: field.state.value,
    onValueChange: (value) => field.handleChange(value),
  };

  function showWheel(): void {
    showSheet({
      title: label,
      content: <WheelPicker {...pickerProps} />,
      footer: <Button label={t('actions.done')} onPress={closeSheet} />,
    });
  }

  const button = (
    <FieldButton
      label={label}
      text={selectedOption?.label}
      icon="chevron-down"
      isInvalid={Boolean(getFieldError(field))}
      onPress={showWheel}
    />
  );

  if (Platform.OS !== 'android') {
    return <FieldFrame {...props}>{button}</FieldFrame>;
  }
  // The native picker lies over the button and takes the press, so that the field matches the others.
  return (
    <FieldFrame {...props}>
      <Column>
        <Column pointerEvents="none" aria-hidden>
          {button}
        </Column>
        <OptionPicker
          {...pickerProps}
          accessibilityLabel={`${label}: ${selectedOption?.label ?? t('form.choose')}`}
          style={[StyleSheet.absoluteFill, { opacity: OVERLAY_OPACITY }]}
        />
      </Column>
    </FieldFrame>
  );
}
