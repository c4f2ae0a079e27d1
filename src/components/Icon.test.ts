import fontGlyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import iconGlyphs from '../../assets/iconGlyphs.json';

it('maps every icon name to its code point in the installed font', () => {
  expect(fontGlyphs).toMatchObject(iconGlyphs);
});
