import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';

const ICONS = { intro: Zap, noMatches: SearchX };

/** An invitation to add a word; kind is 'intro' or 'noMatches'. */
export function AddWordCard({ kind, onAdd, style }) {
  const { t } = useTranslation();
  return (
    <Card style={style}>
      <EmptyState
        icon={ICONS[kind]}
        title={t(`triggerWords.${kind}.title`)}
        message={t(`triggerWords.${kind}.message`)}
      >
        <Button
          title={t('triggerWords.addOwn')}
          icon={Plus}
          variant="tint"
          onPress={onAdd}
        />
      </EmptyState>
    </Card>
  );
}
