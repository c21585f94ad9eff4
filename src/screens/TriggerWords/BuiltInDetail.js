import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { findOverride } from '../../domain/triggerWords/overrides';
import { selectCustomTriggerWords } from '../../store/triggerWords/triggerWordSelectors';
import { DetailLayout } from './DetailLayout';
import { TriggerWordPreview } from './TriggerWordPreview';

export function BuiltInDetail({ builtIn, onBack, onOpen }) {
  const { t } = useTranslation();
  const override = findOverride(builtIn, useSelector(selectCustomTriggerWords));
  return (
    <DetailLayout
      title={t('triggerWords.builtIn.title')}
      onBack={onBack}
      button={
        <Button
          title={t('triggerWords.builtIn.duplicate')}
          icon={Copy}
          onPress={() => onOpen({ sourceId: builtIn.id })}
        />
      }
    >
      <TriggerWordPreview triggerWord={builtIn} />
      {override && (
        <Notice
          title={t('triggerWords.builtIn.overriddenTitle', {
            word: override.word,
          })}
          message={override.expansion}
          actions={[
            {
              title: t('triggerWords.builtIn.openOverride'),
              onPress: () => onOpen({ triggerWordId: override.id }),
            },
          ]}
        />
      )}
      <Notice
        tone="primary"
        icon={Lock}
        message={t('triggerWords.builtIn.readOnly')}
      />
    </DetailLayout>
  );
}
