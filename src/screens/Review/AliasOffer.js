import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../../components/common/FieldFrame';
import { SwitchRow } from '../../components/common/SwitchRow';
import { canRememberName } from '../../domain/entries/draft';

/** Offers to make the name that matched nothing an alias of the chosen project. */
export function AliasOffer({ draft, project, onChange }) {
  const { t } = useTranslation();
  if (!canRememberName(draft, project)) {
    return null;
  }
  return (
    <FieldFrame>
      <SwitchRow
        title={t('review.rememberName', { name: draft.unmatchedName })}
        titleVariant="captionBold"
        isOn={draft.shouldRememberName}
        onChange={shouldRememberName => onChange({ shouldRememberName })}
      />
    </FieldFrame>
  );
}
