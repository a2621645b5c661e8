import { useId } from 'react';
import Svg, { ClipPath, G, Path } from 'react-native-svg';

import { ARCH_PATH, useColors } from '../../theme';
import { getIllustrationPaths, type IllustrationName } from './illustrations';

export function Illustration({ name }: { name: IllustrationName }) {
  const colors = useColors();
  const clipId = `accents-${useId().replace(/\W/g, '')}`;
  const { shapes, accents, lines } = getIllustrationPaths(name);
  return (
    <Svg aria-hidden width={180} height={130} viewBox="0 0 180 130">
      <Path
        d={ARCH_PATH}
        transform="translate(16.4 -7.4) scale(2.3)"
        fill={colors.surfaceVariant}
      />
      <G stroke={colors.text} strokeWidth={2.5} strokeLinejoin="round" strokeLinecap="round">
        {shapes ? <Path d={shapes} fill={colors.surface} /> : null}
        {accents ? <Path d={accents} fill={colors.accent} /> : null}
        <Path d={`M2 126H178${lines ?? ''}`} fill="none" />
        {/* In the dark palette the text colour is too light to read on the accent. */}
        {accents && lines ? (
          <>
            <ClipPath id={clipId}>
              <Path d={accents} />
            </ClipPath>
            <Path d={lines} fill="none" stroke={colors.onAccent} clipPath={`url(#${clipId})`} />
          </>
        ) : null}
      </G>
    </Svg>
  );
}
