import Papa from 'papaparse';

import type { Alert } from '../../domain/alerts/alert';
import { describeAlert, type Locale } from '../../i18n/alertText';

const COLUMNS = ['time', 'miner', 'type', 'kind', 'title', 'message', 'notified'] as const;
/** Papa Parse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export function buildAlertCsv(alerts: Alert[], locale: Locale): string {
  const { t } = locale;
  const data = alerts.map(({ createdAt, minerId, minerName, minerType, details, isDelivered }) => {
    const { title, body } = describeAlert(details, minerName, locale);
    return [
      new Date(createdAt).toISOString(),
      minerId === null ? t('alerts.csv.deletedMiner', { name: minerName }) : minerName,
      t(`common.minerTypes.${minerType}`),
      t(`alerts.kinds.${details.kind}`),
      title,
      body,
      t(isDelivered ? 'alerts.csv.yes' : 'alerts.csv.no'),
    ];
  });
  const fields = COLUMNS.map((column) => t(`alerts.csv.columns.${column}`));
  // Excel needs the byte-order mark to read the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { escapeFormulae: FORMULA_PATTERN });
}
