import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/common/OptionSheet';
import {
  addsServiceDays,
  findServiceExemption,
  SERVICE_DAY_COUNT,
  SERVICE_METHODS,
} from '../../domain/deadlines/period';

export function ServiceSheet({ input, ...sheetProps }) {
  const { t } = useTranslation();
  const exemption = findServiceExemption(input);
  const options = SERVICE_METHODS.map(serviceMethod => ({
    value: serviceMethod,
    label: t(`deadlines.service.methods.${serviceMethod}`),
    description: addsServiceDays({ ...input, serviceMethod })
      ? t('deadlines.service.addsDays', { count: SERVICE_DAY_COUNT })
      : t('deadlines.service.addsNothing'),
  }));

  return (
    <OptionSheet
      title={t('deadlines.fields.service')}
      message={t(
        exemption
          ? `deadlines.service.exemptions.${exemption}`
          : 'deadlines.service.help',
      )}
      options={options}
      value={input.serviceMethod}
      {...sheetProps}
    />
  );
}
