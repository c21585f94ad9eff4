import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { FormTextField } from '../../../components/common/FormTextField';
import { ClientNameField } from '../../../components/projects/ClientNameField';
import { ProjectNameField } from '../../../components/projects/ProjectNameField';
import {
  getDeadlineDate,
  listOpenDeadlines,
} from '../../../domain/projects/projectDeadlines';
import { URGENCIES } from '../../../domain/projects/projectGroups';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectSettings } from '../../../store/settings/settingsSlice';
import { AliasField } from './AliasField';
import { FormChoiceField } from './FormChoiceField';
import { FormDateField } from './FormDateField';

function DueDateField({ control, deadlines }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const namedDeadline = listOpenDeadlines(deadlines).find(({ title }) => title);
  return (
    <FormDateField
      control={control}
      name="dueDate"
      label={t('projects.form.dueDate')}
      placeholder={t('projects.form.optional')}
      clearLabel={t('projects.form.clearDueDate')}
      hint={
        namedDeadline &&
        t('projects.form.namedDeadlineHint', {
          title: namedDeadline.title,
          date: formatDate(getDeadlineDate(namedDeadline), 'full'),
        })
      }
    />
  );
}

export function ProjectFormFields({ form, deadlines = [], isNew }) {
  const { t } = useTranslation();
  const { defaultBillable } = useSelector(selectSettings);
  const { control, setFocus } = form;
  return (
    <>
      <ProjectNameField
        control={control}
        autoFocus={isNew}
        onSubmitEditing={() => setFocus('clientName')}
      />
      <ClientNameField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('matterNumber')}
      />
      <FormTextField
        control={control}
        name="matterNumber"
        label={t('projects.form.matterNumber')}
        placeholder={t('projects.form.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DueDateField control={control} deadlines={deadlines} />
      <AliasField form={form} />
      <FormChoiceField
        control={control}
        name="urgency"
        label={t('projects.form.urgency')}
        options={URGENCIES.map(value => ({
          value,
          label: t(`projects.urgency.${value}`),
        }))}
      />
      <FormChoiceField
        control={control}
        name="defaultBillable"
        label={t('projects.form.defaultBillable')}
        options={[
          { value: null, label: t('projects.form.settingsDefault') },
          { value: true, label: t('common.billable') },
          { value: false, label: t('common.nonBillable') },
        ]}
        footnote={t(
          defaultBillable
            ? 'projects.form.settingsBillableNote'
            : 'projects.form.settingsNonBillableNote',
        )}
      />
    </>
  );
}
