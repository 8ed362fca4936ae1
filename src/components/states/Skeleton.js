import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';
import {radii, spacing, useTheme} from '../../theme';
import {Card} from '../cards/Card';

const PULSE_DURATION_MS = 700;

export function SkeletonBlock({width = '100%', height = 12, radius = radii.badge}) {
  const {colors} = useTheme();
  return <View style={{width, height, borderRadius: radius, backgroundColor: colors.border}} />;
}

/** Pulse the placeholder `children` and expose them as one "Loading" element. */
export function Skeleton({children, style}) {
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const createFade = toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: PULSE_DURATION_MS,
        isInteraction: false,
        useNativeDriver: true,
      });
    const animation = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    animation.start();
    return () => animation.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, {opacity}, style]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonCards({count = 3, lineCount = 1, style}) {
  return (
    <Skeleton style={style}>
      {Array.from({length: count}, (_card, cardIndex) => (
        <Card key={cardIndex}>
          <View style={styles.row}>
            <SkeletonBlock width={42} height={42} radius={radii.pill} />
            <View style={styles.titles}>
              <SkeletonBlock width="55%" height={14} />
              <SkeletonBlock width="75%" />
            </View>
          </View>
          {Array.from({length: lineCount}, (_line, lineIndex) => (
            <SkeletonBlock key={lineIndex} width={lineIndex === lineCount - 1 ? '45%' : '100%'} />
          ))}
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  group: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {flex: 1, gap: spacing.sm},
});
