import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/common/Card';
import { Chip, ChipRow } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { Section } from '../../components/common/Section';
import { selectRecentProjects } from '../../store/projects/selectRecentProjects';

const SUGGESTION_COUNT = 6;

/** What Search shows before a query: recent projects as suggestions, and what it looks in. */
export function SearchPrompt({ onSearch }) {
  const { t } = useTranslation();
  const projects = useSelector(selectRecentProjects).slice(0, SUGGESTION_COUNT);
  return (
    <ScrollContent keyboardDismissMode="on-drag">
      {projects.length > 0 && (
        <Section title={t('reports.search.recentProjects')}>
          <ChipRow>
            {projects.map(({ id, name }) => (
              <Chip key={id} title={name} onPress={() => onSearch(name)} />
            ))}
          </ChipRow>
        </Section>
      )}
      <Card>
        <EmptyState
          icon={TextSearch}
          title={t('reports.search.promptTitle')}
          message={t('reports.search.promptMessage')}
        />
      </Card>
    </ScrollContent>
  );
}
