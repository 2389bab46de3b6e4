import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { iconGlyphs } from './iconGlyphs';

test('each icon has the code point of the Material Design icon of the same name', () => {
  expect(MaterialCommunityIcons.glyphMap).toMatchObject(iconGlyphs);
});
