import type { CardImageAsset } from '../types/deck';

/** Indexed by card ID. The bundler only packages an image that a static require names. */
export const CARD_IMAGES: readonly CardImageAsset[] = [
  {
    full: require('../../assets/cards/full/00_the_fool.webp'),
    thumbnail: require('../../assets/cards/thumbnails/00_the_fool.webp'),
  },
  {
    full: require('../../assets/cards/full/01_the_magician.webp'),
    thumbnail: require('../../assets/cards/thumbnails/01_the_magician.webp'),
  },
  {
    full: require('../../assets/cards/full/02_the_high_priestess.webp'),
    thumbnail: require('../../assets/cards/thumbnails/02_the_high_priestess.webp'),
  },
  {
    full: require('../../assets/cards/full/03_the_empress.webp'),
    thumbnail: require('../../assets/cards/thumbnails/03_the_empress.webp'),
  },
  {
    full: require('../../assets/cards/full/04_the_emperor.webp'),
    thumbnail: require('../../assets/cards/thumbnails/04_the_emperor.webp'),
  },
  {
    full: require('../../assets/cards/full/05_the_hierophant.webp'),
    thumbnail: require('../../assets/cards/thumbnails/05_the_hierophant.webp'),
  },
  {
    full: require('../../assets/cards/full/06_the_lovers.webp'),
    thumbnail: require('../../assets/cards/thumbnails/06_the_lovers.webp'),
  },
  {
    full: require('../../assets/cards/full/07_the_chariot.webp'),
    thumbnail: require('../../assets/cards/thumbnails/07_the_chariot.webp'),
  },
  {
    full: require('../../assets/cards/full/08_strength.webp'),
    thumbnail: require('../../assets/cards/thumbnails/08_strength.webp'),
  },
  {
    full: require('../../assets/cards/full/09_the_hermit.webp'),
    thumbnail: require('../../assets/cards/thumbnails/09_the_hermit.webp'),
  },
  {
    full: require('../../assets/cards/full/10_wheel_of_fortune.webp'),
    thumbnail: require('../../assets/cards/thumbnails/10_wheel_of_fortune.webp'),
  },
  {
    full: require('../../assets/cards/full/11_justice.webp'),
    thumbnail: require('../../assets/cards/thumbnails/11_justice.webp'),
  },
  {
    full: require('../../assets/cards/full/12_the_hanged_man.webp'),
    thumbnail: require('../../assets/cards/thumbnails/12_the_hanged_man.webp'),
  },
  {
    full: require('../../assets/cards/full/13_death.webp'),
    thumbnail: require('../../assets/cards/thumbnails/13_death.webp'),
  },
  {
    full: require('../../assets/cards/full/14_temperance.webp'),
    thumbnail: require('../../assets/cards/thumbnails/14_temperance.webp'),
  },
  {
    full: require('../../assets/cards/full/15_the_devil.webp'),
    thumbnail: require('../../assets/cards/thumbnails/15_the_devil.webp'),
  },
  {
    full: require('../../assets/cards/full/16_the_tower.webp'),
    thumbnail: require('../../assets/cards/thumbnails/16_the_tower.webp'),
  },
  {
    full: require('../../assets/cards/full/17_the_star.webp'),
    thumbnail: require('../../assets/cards/thumbnails/17_the_star.webp'),
  },
  {
    full: require('../../assets/cards/full/18_the_moon.webp'),
    thumbnail: require('../../assets/cards/thumbnails/18_the_moon.webp'),
  },
  {
    full: require('../../assets/cards/full/19_the_sun.webp'),
    thumbnail: require('../../assets/cards/thumbnails/19_the_sun.webp'),
  },
  {
    full: require('../../assets/cards/full/20_judgement.webp'),
    thumbnail: require('../../assets/cards/thumbnails/20_judgement.webp'),
  },
  {
    full: require('../../assets/cards/full/21_the_world.webp'),
    thumbnail: require('../../assets/cards/thumbnails/21_the_world.webp'),
  },
  {
    full: require('../../assets/cards/full/22_ace_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/22_ace_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/23_two_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/23_two_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/24_three_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/24_three_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/25_four_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/25_four_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/26_five_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/26_five_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/27_six_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/27_six_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/28_seven_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/28_seven_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/29_eight_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/29_eight_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/30_nine_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/30_nine_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/31_ten_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/31_ten_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/32_page_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/32_page_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/33_knight_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/33_knight_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/34_queen_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/34_queen_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/35_king_of_wands.webp'),
    thumbnail: require('../../assets/cards/thumbnails/35_king_of_wands.webp'),
  },
  {
    full: require('../../assets/cards/full/36_ace_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/36_ace_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/37_two_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/37_two_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/38_three_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/38_three_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/39_four_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/39_four_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/40_five_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/40_five_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/41_six_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/41_six_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/42_seven_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/42_seven_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/43_eight_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/43_eight_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/44_nine_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/44_nine_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/45_ten_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/45_ten_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/46_page_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/46_page_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/47_knight_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/47_knight_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/48_queen_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/48_queen_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/49_king_of_cups.webp'),
    thumbnail: require('../../assets/cards/thumbnails/49_king_of_cups.webp'),
  },
  {
    full: require('../../assets/cards/full/50_ace_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/50_ace_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/51_two_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/51_two_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/52_three_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/52_three_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/53_four_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/53_four_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/54_five_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/54_five_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/55_six_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/55_six_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/56_seven_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/56_seven_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/57_eight_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/57_eight_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/58_nine_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/58_nine_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/59_ten_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/59_ten_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/60_page_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/60_page_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/61_knight_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/61_knight_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/62_queen_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/62_queen_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/63_king_of_swords.webp'),
    thumbnail: require('../../assets/cards/thumbnails/63_king_of_swords.webp'),
  },
  {
    full: require('../../assets/cards/full/64_ace_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/64_ace_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/65_two_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/65_two_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/66_three_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/66_three_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/67_four_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/67_four_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/68_five_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/68_five_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/69_six_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/69_six_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/70_seven_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/70_seven_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/71_eight_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/71_eight_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/72_nine_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/72_nine_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/73_ten_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/73_ten_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/74_page_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/74_page_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/75_knight_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/75_knight_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/76_queen_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/76_queen_of_pentacles.webp'),
  },
  {
    full: require('../../assets/cards/full/77_king_of_pentacles.webp'),
    thumbnail: require('../../assets/cards/thumbnails/77_king_of_pentacles.webp'),
  },
];
