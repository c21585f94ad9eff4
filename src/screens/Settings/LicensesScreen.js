import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CardRow } from '../../components/common/CardRow';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { VirtualList } from '../../components/common/VirtualList';
import { SPACING } from '../../theme/metrics';
import licenses from './licenses.json';

const works = licenses.works.map(([name, license, paragraphIndexes]) => ({
  name,
  license,
  paragraphIndexes,
}));

function LicensePage({ work, onClose }) {
  const { t } = useTranslation();
  return (
    <SheetPage
      title={work.name}
      footer={
        <Button title={t('common.done')} variant="neutral" onPress={onClose} />
      }
    >
      {work.paragraphIndexes.map((paragraphIndex, index) => (
        <AppText key={index} variant="caption">
          {licenses.paragraphs[paragraphIndex]}
        </AppText>
      ))}
    </SheetPage>
  );
}

export function LicensesScreen({ navigation }) {
  const { t } = useTranslation();
  const [openWork, setOpenWork] = useState(null);
  const closeSheet = () => setOpenWork(null);

  function renderWork({ item: work, index }) {
    return (
      <CardRow isFirst={index === 0} isLast={index === works.length - 1}>
        <ListRow
          title={work.name}
          subtitle={work.license}
          onPress={() => setOpenWork(work)}
        />
      </CardRow>
    );
  }

  return (
    <Screen title={t('settings.licenses.title')} onBack={navigation.goBack}>
      <VirtualList
        data={works}
        keyExtractor={work => work.name}
        renderItem={renderWork}
        ListHeaderComponent={
          <AppText color="textSecondary" style={styles.message}>
            {t('settings.licenses.message')}
          </AppText>
        }
      />
      <Sheet isOpen={openWork !== null} onClose={closeSheet}>
        {openWork && <LicensePage work={openWork} onClose={closeSheet} />}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 4, paddingBottom: SPACING.gap },
});
