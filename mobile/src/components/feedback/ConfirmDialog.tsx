import { radius, spacing } from '@buriti/contracts/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { BAR_MAX_FONT_SCALE, MaxFontScaleContext } from '../../theme/fontScale';
import { useColors } from '../../theme/useColors';
import { Overlay } from '../layout/Overlay';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The confirmed action is running, so the dialog cannot be dismissed. */
  busy?: boolean;
  /** Only the two buttons close the dialog: a tap on the backdrop and the back button do nothing. */
  requiresChoice?: boolean;
  onConfirm: () => unknown;
  onDismiss: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({ visible, title, busy = false, ...props }: ConfirmDialogProps) {
  const { t } = useTranslation();
  const colors = useColors();
  if (!visible) return null;

  function handleDismiss() {
    if (!busy && !props.requiresChoice) props.onDismiss();
  }

  return (
    <Overlay label={title} onDismiss={handleDismiss}>
      <View style={[styles.dialog, { backgroundColor: colors.card, borderColor: colors.line }]}>
        <ScrollView
          tabIndex={0}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{props.message}</Text>
          {props.children}
        </ScrollView>
        <MaxFontScaleContext value={BAR_MAX_FONT_SCALE}>
          <ButtonRow>
            <Button
              variant="tonal"
              label={props.cancelLabel ?? t('common.actions.cancel')}
              disabled={busy}
              onPress={props.onDismiss}
            />
            <Button
              variant={props.danger ? 'danger' : 'primary'}
              label={props.confirmLabel}
              busy={busy}
              onPress={props.onConfirm}
            />
          </ButtonRow>
        </MaxFontScaleContext>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    gap: spacing.lg,
    padding: spacing.xl,
    width: '90%',
    maxWidth: 420,
    maxHeight: '85%',
    alignSelf: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
  },
  body: { flexGrow: 0 },
  content: { gap: spacing.md },
});
