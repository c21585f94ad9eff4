import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import {
  isDraftEdited,
  validateDraft,
  validateTimerDraft,
} from '../../domain/entries/draft';
import { hasErrors } from '../../domain/records/validation';
import { useLayout } from '../../hooks/useLayout';
import { translateError } from '../../locales/translateError';
import { RADII } from '../../theme/metrics';

const MISSING_FIELD_CODES = ['projectRequired', 'durationRequired'];

/** The buttons of each draft mode, the main one last, under the reason that it is disabled. */
export function ReviewButtons({ draft, project, actions }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  const save = {
    title: t(draft.mode === 'stopTimer' ? 'review.stopAndSave' : 'common.save'),
    icon: Check,
    onPress: actions.save,
    errors: validateDraft(draft, project),
  };
  const startTimer = {
    title: t('review.startTimer'),
    icon: Play,
    onPress: actions.startTimer,
    errors: validateTimerDraft(draft, project),
  };
  const createButtons = draft.startsTimer
    ? [save, startTimer]
    : [startTimer, save];
  const buttons = draft.mode === 'create' ? createButtons : [save];
  // A field with a wrong value shows its own error.
  const reason = Object.values(buttons.at(-1).errors).find(({ code }) =>
    MISSING_FIELD_CODES.includes(code),
  );
  const entryButtonProps = {
    variant: 'tint',
    size: 'small',
    isDisabled: isDraftEdited(draft),
    style: [styles.button, styles.entryButton],
  };

  return (
    <>
      {reason && (
        <AppText
          aria-live="polite"
          variant="caption"
          color="textSecondary"
          isCentered
        >
          {translateError(reason)}
        </AppText>
      )}
      {draft.mode === 'edit' && (
        <View style={styles.row}>
          <Button
            title={t('log.actions.repeat')}
            icon={isStacked ? undefined : Repeat}
            onPress={actions.repeat}
            {...entryButtonProps}
          />
          <Button
            title={t('review.continueAsTimer')}
            icon={isStacked ? undefined : Play}
            onPress={actions.continueAsTimer}
            {...entryButtonProps}
          />
        </View>
      )}
      <View style={styles.row}>
        {buttons.map(({ errors, icon, ...buttonProps }, index) => (
          <Button
            key={buttonProps.title}
            variant={index === buttons.length - 1 ? 'primary' : 'tint'}
            icon={isStacked ? undefined : icon}
            isDisabled={hasErrors(errors)}
            style={styles.button}
            {...buttonProps}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: 8 },
  entryButton: { borderRadius: RADII.field },
});
