import { spacing } from '@buriti/contracts/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/useColors';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MARKER_SIZE = 28;
const MARKERS = {
  done: { icon: 'checkmark', fill: 'successText', iconColor: 'card' },
  current: { icon: 'time', fill: 'primary', iconColor: 'card' },
  upcoming: { icon: 'ellipse-outline', fill: 'neutralTint', iconColor: 'neutralText' },
  failed: { icon: 'close', fill: 'dangerText', iconColor: 'card' },
} as const;

export interface TimelineStep {
  title: string;
  description?: string;
  /** Already formatted for display. */
  date?: string;
  state: keyof typeof MARKERS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  return (
    <View role="list">
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, fill, iconColor } = MARKERS[step.state];
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.track}>
        <View
          role="img"
          aria-label={t(`common.stepStates.${step.state}`)}
          style={[styles.marker, { backgroundColor: colors[fill] }]}
        >
          <Icon name={icon} size={16} color={iconColor} />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.line }]} />}
      </View>
      <View style={[styles.content, !isLast && styles.contentGap]}>
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={step.state === 'upcoming' ? 'textSecondary' : 'text'}
            style={styles.title}
          >
            {step.title}
          </Text>
          {step.date ? (
            <Text variant="caption" color="textSecondary">
              {step.date}
            </Text>
          ) : null}
        </View>
        {step.description ? (
          <Text variant="caption" color="textSecondary">
            {step.description}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2 },
  content: { flex: 1, paddingTop: 3 },
  contentGap: { paddingBottom: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { maxWidth: '100%' },
});
