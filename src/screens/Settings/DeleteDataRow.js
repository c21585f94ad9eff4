import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Trash2}
      tone="danger"
      title={t('settings.deletion.title')}
      titleColor="danger"
      onPress={() => navigation.navigate('DeleteData')}
    />
  );
}
