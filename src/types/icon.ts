import type iconGlyphs from '../../assets/iconGlyphs.json';

export type IconName = keyof typeof iconGlyphs;
