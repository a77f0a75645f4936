import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Card } from './Card';
import { ListCard } from './ListCard';
import { mergeClasses } from '../theme/classes';

const PULSE_STYLE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite'
};

/** A grey block. Size it with `className`. */
export const Skeleton = ({ className }) => (
  <View className={mergeClasses('h-4 rounded-md bg-border', className)} />
);

/** Pulses the blocks inside it and announces them once as "Loading". */
export const SkeletonGroup = ({ className, children }) => {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={isMotionReduced ? undefined : PULSE_STYLE}
    >
      <View className={mergeClasses('gap-3', className)}>{children}</View>
    </Animated.View>
  );
};

export const SkeletonRows = ({ rowCount = 3 }) => (
  <ListCard>
    {Array.from({ length: rowCount }, (_, index) => (
      <View key={index} className="flex-row items-center gap-2.5 p-3.5">
        <Skeleton className="h-9 w-9 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-1/2" />
          <Skeleton className="h-3 w-3/4" />
        </View>
      </View>
    ))}
  </ListCard>
);

/** A card of text, in paragraphs of three lines. */
export const SkeletonParagraphs = ({ paragraphCount = 3 }) => (
  <Card className="gap-7 py-5">
    {Array.from({ length: paragraphCount }, (_, index) => (
      <View key={index} className="gap-2.5">
        <Skeleton className="h-3.5" />
        <Skeleton className="h-3.5 w-11/12" />
        <Skeleton className="h-3.5 w-1/2" />
      </View>
    ))}
  </Card>
);
