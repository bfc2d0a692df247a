import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../Components/AppText';
import { Reading } from '../../Components/Reading';
import { describeReading, type SeriesReading } from '../../Models/Chart/Series';
import type { ColorName } from '../../Theme';
import { useStyles } from './ChannelGraphScreenStyle';

interface ChannelFigureProps {
  caption: string;
  reading: SeriesReading;
  color?: ColorName;
  isStale: boolean;
  isAtCursor?: boolean;
}

/** A captioned temperature, or the reason why there is none. */
export function ChannelFigure({
  caption,
  reading,
  color,
  isStale,
  isAtCursor = false,
}: ChannelFigureProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={`${caption}: ${describeReading(reading)}${isStale ? ', out of date' : ''}`}
      style={[styles.figure, isAtCursor && styles.cursorFigure]}
    >
      <AppText variant="small" color={isAtCursor ? 'accent' : 'textSecondary'}>
        {caption}
      </AppText>
      <View style={styles.figureValue}>
        {reading.status === 'valid' ? (
          <Reading
            value={reading.text}
            unitSymbol={reading.unitSymbol}
            color={color}
            isStale={isStale}
          />
        ) : (
          <AppText
            variant="title"
            color={reading.status === 'faulted' && !isStale ? 'warning' : 'textSecondary'}
          >
            {reading.text}
          </AppText>
        )}
      </View>
    </View>
  );
}
