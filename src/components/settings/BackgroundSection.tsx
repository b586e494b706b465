import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlatform } from '../../hooks/usePlatform';
import { useSaveReporter } from '../../hooks/useSaveReporter';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card, CardBody } from '../Card';
import { FieldMessage } from '../FieldMessage';
import { SwitchRow, ValueRow } from '../Rows';

function SystemSettingsNotice({ message }: { message: string }) {
  const { t } = useTranslation();
  const { device } = usePlatform();
  return (
    <CardBody>
      <FieldMessage kind="caution" message={message} />
      <Button
        label={t('common.openSystemSettings')}
        variant="secondary"
        size="small"
        className="self-start"
        onPress={device.openSystemSettings}
      />
    </CardBody>
  );
}

function BackgroundCheckCard() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const { lastCheck, isRestricted } = useStore(useServices().background.store);
  const networkProblem = lastCheck?.networkProblem;

  return (
    <Card heading={t('phone.background.heading')}>
      <ValueRow
        label={t('phone.background.lastCheck')}
        value={
          lastCheck
            ? formatter.formatRelativeTime(lastCheck.checkedAt, now)
            : t('phone.background.never')
        }
        description={networkProblem ? t(`phone.background.skipped.${networkProblem}`) : undefined}
      />
      {isRestricted ? (
        <SystemSettingsNotice message={t('phone.background.restricted')} />
      ) : (
        <CardBody>
          <AppText variant="note">{t('phone.background.timing')}</AppText>
        </CardBody>
      )}
    </Card>
  );
}

function LiveSummaryCard() {
  const { t } = useTranslation();
  const { widgets } = useServices();
  const kind = usePlatform().widgets.liveSummaryKind;
  const { isLiveSummaryActive, isChangingLiveSummary } = useStore(widgets.store);
  const reportSave = useSaveReporter();
  const [hasStartFailed, setHasStartFailed] = useState(false);

  function changeLiveSummary(isOn: boolean) {
    setHasStartFailed(false);
    const change = widgets.setLiveSummaryActive(isOn);
    if (isOn) change.catch(() => setHasStartFailed(true));
    else reportSave(change);
  }

  return (
    <Card heading={t('phone.liveSummary.heading')}>
      <SwitchRow
        label={t(`phone.liveSummary.${kind}.label`)}
        description={t(`phone.liveSummary.${kind}.description`)}
        isOn={isLiveSummaryActive}
        isDisabled={isChangingLiveSummary}
        onChange={changeLiveSummary}
      />
      {hasStartFailed ? (
        <SystemSettingsNotice message={t(`phone.liveSummary.${kind}.startFailed`)} />
      ) : null}
      <ValueRow
        label={t('phone.liveSummary.widgetLabel')}
        description={t('phone.liveSummary.widgetHint')}
      />
    </Card>
  );
}

export function BackgroundSection() {
  return (
    <>
      <BackgroundCheckCard />
      <LiveSummaryCard />
    </>
  );
}
