import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Checkbox } from './Checkbox';
import { Icon, type IconName } from './Icon';
import { Switch } from './Switch';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-touch flex-row items-center gap-3 px-3.5';

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  valueTone?: Tone;
}

function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}

/** A value that does not fit beside the label wraps below it. */
function RowContent({
  label,
  description,
  icon,
  tone,
  value,
  valueTone = 'strong',
  children,
}: RowContentProps & { children?: ReactNode }) {
  return (
    <>
      {icon ? <Icon name={icon} tone={tone} /> : null}
      <View className="flex-1 gap-0.5 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-4 gap-y-1">
          <AppText tone={tone} className="shrink">
            {label}
          </AppText>
          {value ? (
            <AppText variant="detail" tone={valueTone} className="max-w-full shrink">
              {value}
            </AppText>
          ) : null}
          {children ? <View className="-my-1.5 max-w-full">{children}</View> : null}
        </View>
        {description ? <AppText variant="note">{description}</AppText> : null}
      </View>
    </>
  );
}

export function ValueRow(props: RowContentProps) {
  return (
    <View accessible className={ROW_CLASSES}>
      <RowContent {...props} />
    </View>
  );
}

/** A label with a control, such as a `SegmentedControl` or a small `Button`, at its right. */
export function ControlRow(props: RowContentProps & { children: ReactNode }) {
  return (
    <View className={ROW_CLASSES}>
      <RowContent {...props} />
    </View>
  );
}

interface NavigationRowProps extends RowContentProps {
  onPress: () => void;
  /** Null for a row that acts at once and opens nothing. */
  trailingIcon?: IconName | null;
  isDisabled?: boolean;
}

export function NavigationRow({
  onPress,
  trailingIcon = 'chevron-forward',
  isDisabled = false,
  ...content
}: NavigationRowProps) {
  return (
    <Touchable
      aria-label={joinLabels(content.label, content.value)}
      accessibilityHint={content.description}
      disabled={isDisabled}
      onPress={onPress}
      className={ROW_CLASSES}
    >
      <RowContent {...content} />
      {trailingIcon ? (
        <View
          className={`-ml-1.5 -mr-1 ${content.value && content.description ? 'self-start pt-[15px]' : ''}`}
        >
          <Icon name={trailingIcon} size={14} tone="secondary" />
        </View>
      ) : null}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled = false, ...content }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      haptic="selection"
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      className={ROW_CLASSES}
    >
      <RowContent {...content} />
      <Switch isOn={isOn} />
    </Touchable>
  );
}

interface CheckboxRowProps {
  label: string;
  /** A mono line under the label. */
  detail?: string;
  /** An uppercase word at the right, such as "Added". */
  tag?: string;
  tagTone?: Tone;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Hides the box and dims the label. */
  isDisabled?: boolean;
}

export function CheckboxRow({
  label,
  detail,
  tag,
  tagTone,
  isChecked,
  onChange,
  isDisabled = false,
}: CheckboxRowProps) {
  const content = (
    <>
      {isDisabled ? <View className="w-[22px]" /> : <Checkbox isChecked={isChecked} />}
      <View className="flex-1 py-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="title" tone={isDisabled ? 'secondary' : 'strong'} className="shrink">
            {label}
          </AppText>
          {tag ? (
            <AppText variant="label" tone={tagTone}>
              {tag}
            </AppText>
          ) : null}
        </View>
        {detail ? <AppText variant="detail">{detail}</AppText> : null}
      </View>
    </>
  );
  if (isDisabled) {
    return (
      <View accessible className={ROW_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={joinLabels(label, detail, tag)}
      aria-checked={isChecked}
      haptic="selection"
      onPress={() => onChange(!isChecked)}
      className={ROW_CLASSES}
    >
      {content}
    </Touchable>
  );
}
