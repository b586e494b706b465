import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** `stack` has a back button, `tab` a large title, and `pane` is the detail side of a split view. */
export type ScreenKind = 'stack' | 'tab' | 'pane';

interface ScreenHeaderProps {
  kind: ScreenKind;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      tone="strong"
      size={24}
      onPress={() => navigation.goBack()}
    />
  );
}

export function ScreenHeader({ kind, title, subtitle, actions }: ScreenHeaderProps) {
  const kindClasses = kind === 'stack' ? 'border-b border-outline pl-1' : 'pl-gutter';
  return (
    <View className={`min-h-14 flex-row items-center gap-1.5 pr-2 ${kindClasses}`}>
      {kind === 'stack' ? <BackButton /> : null}
      <View className="flex-1 py-1.5">
        <AppText
          variant={kind === 'tab' ? 'screenTitle' : 'stackTitle'}
          role="heading"
          numberOfLines={kind === 'tab' ? 1 : 2}
          adjustsFontSizeToFit={kind === 'tab'}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View className="flex-row items-center">{actions}</View>
    </View>
  );
}
