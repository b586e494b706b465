import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '../../constants/theme';
import type { BlockEvent } from '../../domain/alerts/alert';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { usePlatform } from '../../hooks/usePlatform';
import { useSetting } from '../../hooks/useStores';
import { formatBlockHeight } from '../../i18n/alertText';
import { runDetached } from '../../utils/runDetached';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import { Confetti } from './Confetti';

function Glow() {
  return (
    <Svg style={StyleSheet.absoluteFill} width="100%" height="100%" aria-hidden>
      <Defs>
        <RadialGradient id="celebrationGlow" cx="50%" cy="38%" r="50%">
          <Stop offset="0" stopColor={colors.gold} stopOpacity={0.22} />
          <Stop offset="0.5" stopColor={colors.gold} stopOpacity={0.07} />
          <Stop offset="1" stopColor={colors.gold} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#celebrationGlow)" />
    </Svg>
  );
}

interface FigureProps {
  label: string;
  value: string;
  className?: string;
}

function Figure({ label, value, className = '' }: FigureProps) {
  return (
    <View
      accessible
      aria-label={`${label}, ${value}`}
      className={`grow gap-0.5 px-3.5 py-3 ${className}`}
    >
      <AppText variant="label">{label}</AppText>
      <AppText variant="figure">{value}</AppText>
    </View>
  );
}

/** Plays once, as soon as the app is in the foreground. */
function useCelebrationFeedback(isInForeground: boolean): void {
  const { sound, haptics } = usePlatform();
  const isSoundOn = useSetting('sound');
  const hasPlayed = useRef(false);

  useEffect(() => {
    if (!isInForeground || hasPlayed.current) return;
    hasPlayed.current = true;
    haptics.playHaptic('success');
    if (isSoundOn) runDetached(sound.playCelebration());
  }, [haptics, isInForeground, isSoundOn, sound]);
}

export function Celebration({ event, onDismiss }: { event: BlockEvent; onDismiss: () => void }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const insets = useSafeAreaInsets();
  const isInForeground = useIsInForeground();
  useCelebrationFeedback(isInForeground);

  return (
    <View testID="celebration" className="flex-1 bg-screen" onAccessibilityEscape={onDismiss}>
      <Glow />
      <Confetti isRunning={isInForeground} />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }} indicatorStyle="white">
        <Pressable
          accessible={false}
          onPress={onDismiss}
          className="grow items-center px-gutter"
          style={{ paddingTop: insets.top + 24, paddingBottom: insets.bottom + 24 }}
        >
          <View className="w-full max-w-md grow items-center justify-center gap-3 py-6">
            <Icon name="cube" size={96} tone="gold" />
            {event.coin ? (
              <AppText variant="label" tone="gold" className="mt-2">
                {t(`common.coins.${event.coin}`)}
              </AppText>
            ) : null}
            <AppText variant="display" role="heading" className="text-center">
              {t('blocks.celebration.title', { count: event.blockCount })}
            </AppText>
            <AppText className="text-center">
              {t('blocks.celebration.reportedBy', { name: event.minerName })}
            </AppText>
            <View className="mt-5 flex-row flex-wrap self-stretch border border-gold bg-gold-panel">
              <Figure
                label={t('blocks.height')}
                value={formatBlockHeight(event.height, formatter)}
              />
              <Figure
                label={t('blocks.difficulty')}
                value={formatter.formatShare(event.difficulty)}
                className="border-l border-divider"
              />
            </View>
            <AppText variant="note" className="text-center">
              {t('blocks.caveat')}
            </AppText>
          </View>
          <TextButton
            label={t('blocks.celebration.dismiss')}
            variant="detail"
            tone="secondary"
            onPress={onDismiss}
          />
        </Pressable>
      </ScrollView>
    </View>
  );
}
