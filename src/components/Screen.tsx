import { type ReactNode, useState } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../constants/theme';
import { useLayout } from '../hooks/useLayout';
import { ScreenHeader, type ScreenKind } from './ScreenHeader';

/** Room under the caret for the field's border and its error. */
const CARET_CLEARANCE = 56;

interface ScreenProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  actions?: ReactNode;
  kind?: ScreenKind;
  /** `form` follows the keyboard; `bare` has no scrolling or padding, for a virtualized list. */
  body?: 'scroll' | 'form' | 'bare';
  /** Stays at the bottom, and above the keyboard on a `form`. */
  footer?: ReactNode;
  isFullWidth?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  testID?: string;
  children: ReactNode;
}

/** The tab bar covers the bottom inset, and the side rail the left one. */
function selectInsets(insets: EdgeInsets, kind: ScreenKind, isWide: boolean): EdgeInsets {
  if (kind === 'stack') return insets;
  if (kind === 'pane') return { ...insets, left: 0 };
  return isWide ? { ...insets, left: 0 } : { ...insets, bottom: 0 };
}

export function Screen({
  title,
  subtitle,
  actions,
  kind = 'stack',
  body = 'scroll',
  footer,
  isFullWidth = false,
  refreshControl,
  testID,
  children,
}: ScreenProps) {
  const insets = selectInsets(useSafeAreaInsets(), kind, useLayout().isWide);
  const [footerHeight, setFooterHeight] = useState(0);
  const widthClasses = isFullWidth ? 'w-full' : 'w-full max-w-readable self-center';
  const bodyBottomInset = footer ? 0 : insets.bottom;

  const scrollProps = {
    style: { flex: 1 },
    contentContainerStyle: { flexGrow: 1, paddingBottom: bodyBottomInset + layout.gutter },
    keyboardShouldPersistTaps: 'handled',
    indicatorStyle: 'white',
    refreshControl,
    children: (
      <View className={`grow gap-3 px-gutter ${kind === 'stack' ? 'pt-3.5' : ''} ${widthClasses}`}>
        {children}
      </View>
    ),
  } as const;

  const footerView = footer ? (
    <View
      className={`bg-screen ${title ? 'border-t border-outline' : ''}`}
      style={{ paddingBottom: insets.bottom }}
    >
      <View
        className={`gap-grid px-gutter py-3 ${widthClasses}`}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <View
      testID={testID}
      className="flex-1 bg-screen"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {title ? (
        <ScreenHeader kind={kind} title={title} subtitle={subtitle} actions={actions} />
      ) : null}
      {body === 'scroll' ? <ScrollView {...scrollProps} /> : null}
      {body === 'form' ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
        />
      ) : null}
      {body === 'bare' ? (
        <View className={`flex-1 ${widthClasses}`} style={{ paddingBottom: bodyBottomInset }}>
          {children}
        </View>
      ) : null}
      {body === 'form' && footerView ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>{footerView}</KeyboardStickyView>
      ) : (
        footerView
      )}
    </View>
  );
}
