import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { BrandMark } from '../../components/artwork/BrandMark';
import { BrandView } from '../../components/BrandView';
import { layout } from '../../theme/layout';

/** Matches the native launch screens, and stays until the settings are read. */
export function LaunchScreen(): ReactElement {
  return (
    <BrandView
      accessible
      role="progressbar"
      aria-label="Opening Dawncard"
      style={[layout.fill, layout.center]}
    >
      <StatusBar barStyle="light-content" />
      <BrandMark size={160} />
    </BrandView>
  );
}
