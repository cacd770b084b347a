import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../../../shared/theme';
import { FillingSvg } from './FillingSvg';

const GRADIENT_STOPS = [
  { offset: 0, stopOpacity: 0.85 },
  { offset: 0.28, stopOpacity: 0.6 },
  { offset: 0.42, stopOpacity: 0.1 },
  { offset: 0.7, stopOpacity: 0.1 },
  { offset: 1, stopOpacity: 0.85 },
];

/** Darkens the top and bottom of the preview, so that the count is legible in a bright room. */
export function PreviewScrim() {
  return (
    <FillingSvg>
      {(viewSize) => (
        <>
          <Defs>
            <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
              {GRADIENT_STOPS.map((stop) => (
                <Stop key={stop.offset} stopColor={colors.background} {...stop} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect {...viewSize} fill="url(#scrim)" />
        </>
      )}
    </FillingSvg>
  );
}
