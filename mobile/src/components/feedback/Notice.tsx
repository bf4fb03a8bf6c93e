import { radius, spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONES, type Tone } from '../../theme/tones';
import { useColors } from '../../theme/useColors';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  neutral: 'information-circle-outline',
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  children?: ReactNode;
}

export function Notice({ tone, message, title, icon = DEFAULT_ICONS[tone], children }: NoticeProps) {
  const colors = useColors();
  const { text, tint } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : null);

  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <View style={styles.row}>
        <Icon name={icon} color={text} />
        <View style={styles.texts}>
          {title ? (
            <Text variant="bodyStrong" color={text}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" color={text}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radius.input },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
