import { styled, View } from '@tamagui/core';

export const Column = styled(View, { flexDirection: 'column', position: 'relative' });

export const Row = styled(Column, { flexDirection: 'row', alignItems: 'center' });

export const Divider = styled(View, { height: 1, backgroundColor: 'border' });
